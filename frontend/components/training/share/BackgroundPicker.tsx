import type { DraftPhoto } from '@onetwo/domain/media/photo';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useCardPhoto } from '../../../hooks/training/useCardPhoto';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Stack';
import { Touchable } from '../../common/Touchable';
import { Photo } from '../../media/Photo';
import { createStyles } from '../../theme/createStyles';
import { shareCardGradients } from '../../theme/fixedColors';
import { radius } from '../../theme/tokens';
import type { CardBackground } from './ShareCard';

const GRADIENT_NAMES = ['emerald', 'red', 'blue', 'night'] as const;

interface BackgroundPickerProps {
  background: CardBackground;
  entryPhoto: DraftPhoto | undefined;
  onChange: (background: CardBackground) => void;
}

export function BackgroundPicker({
  background,
  entryPhoto,
  onChange,
}: BackgroundPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photo = entryPhoto, pickPhoto, isPreparing } = useCardPhoto(onChange);
  const isPhotoSelected = typeof background !== 'string';

  return (
    <Row gap="xxs" justify="center">
      {GRADIENT_NAMES.map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={background === name}
          label={t(`training.share.backgrounds.${name}`)}
          onPress={() => onChange(name)}
          style={[styles.option, background === name && styles.selected]}
        >
          <LinearGradient colors={shareCardGradients[name]} style={styles.swatch} />
        </Touchable>
      ))}
      {photo && (
        <Touchable
          role="radio"
          aria-checked={isPhotoSelected}
          label={t('training.share.backgrounds.photo')}
          onPress={() => onChange(photo)}
          style={[styles.option, isPhotoSelected && styles.selected]}
        >
          <Photo mediaKey={photo.key} local={photo.local} style={styles.swatch} />
        </Touchable>
      )}
      <Touchable
        label={t('training.share.pickPhoto')}
        disabled={isPreparing}
        onPress={() => void pickPhoto()}
        style={styles.option}
      >
        <View style={[styles.swatch, styles.pick]}>
          <Icon name="add-a-photo" size={18} />
        </View>
      </Touchable>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
  selected: { borderColor: colors.primary },
  swatch: { width: 34, height: 34, borderRadius: radius.pill },
  pick: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceMuted },
}));
