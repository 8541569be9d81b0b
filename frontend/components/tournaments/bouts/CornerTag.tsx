import type { Corner } from '@onetwo/domain/tournaments/bout';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { LetterTile } from '../../common/LetterTile';
import { useTheme } from '../../theme/useTheme';

/** A corner's colour with its initial, so that colour is never the only sign. */
export function CornerTag({ corner, size = 20 }: { corner: Corner; size?: number }): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  return (
    <LetterTile
      aria-label={t(`tournaments.corners.${corner}`)}
      size={size}
      fontSize={size * 0.58}
      color="onSolid"
      backgroundColor={colors[tones[corner].foreground]}
    >
      {t(`tournaments.cornerInitials.${corner}`)}
    </LetterTile>
  );
}
