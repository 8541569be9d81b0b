import type { ReactElement } from 'react';
import { useSubmitLock } from '../../hooks/common/useSubmitLock';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useDraftPhotos, type DraftPhotoOptions } from '../../hooks/media/useDraftPhotos';
import { Field, type FieldProps } from '../common/Field';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';
import { PHOTO_TILE_SIZE, PhotoStrip } from './PhotoStrip';

export function PhotoField({
  label,
  error,
  hint,
  ...options
}: FieldProps & DraftPhotoOptions): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const draftPhotos = useDraftPhotos(options);
  useSubmitLock(draftPhotos.isPreparing);
  return (
    <Field label={label} error={error} hint={hint}>
      <PhotoStrip draftPhotos={draftPhotos}>
        <Touchable
          label={t('media.addPhoto')}
          aria-busy={draftPhotos.isPreparing}
          disabled={!draftPhotos.canAdd}
          onPress={draftPhotos.addPhotos}
          style={styles.addTile}
        >
          <Icon name="add-a-photo" size={24} color="primaryText" />
          <Text variant="caption" isBold color="textSecondary">
            {`${options.photos.length}/${options.maxCount}`}
          </Text>
        </Touchable>
      </PhotoStrip>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  addTile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
}));
