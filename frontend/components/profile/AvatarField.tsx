import type { DraftPhoto } from '@onetwo/domain/media/photo';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSubmitLock } from '../../hooks/common/useSubmitLock';
import { useTranslation } from '../../hooks/common/useTranslation';
import { usePhotoPicker } from '../../hooks/media/usePhotoPicker';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Photo } from '../media/Photo';
import { createStyles } from '../theme/createStyles';
import { radius } from '../theme/tokens';

const AVATAR_SIZE = 104;

interface AvatarFieldProps {
  value: DraftPhoto | null;
  onChange: (avatar: DraftPhoto | null) => void;
}

export function AvatarField({ value, onChange }: AvatarFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pickPhotos, isPreparing } = usePhotoPicker();
  useSubmitLock(isPreparing);

  async function pickAvatar(): Promise<void> {
    const [local] = await pickPhotos(1, { isSquare: true });
    if (local) onChange({ local, key: null });
  }

  return (
    <Column gap="md" style={styles.field}>
      {value ? (
        <Photo mediaKey={value.key} local={value.local} style={styles.avatar} />
      ) : (
        <View style={styles.avatar}>
          <Icon name="person" size={56} color="borderStrong" />
        </View>
      )}
      <Row gap="sm" justify="center" isWrapping>
        <Button
          label={t('profile.edit.changeAvatar')}
          icon="photo-camera"
          variant="tonal"
          size="small"
          isLoading={isPreparing}
          onPress={pickAvatar}
        />
        {value && (
          <Button
            label={t('profile.edit.removeAvatar')}
            variant="secondary"
            size="small"
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { alignItems: 'center' },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
