import type { Gym } from '@onetwo/domain/gyms/gym';
import type { ReactElement } from 'react';
import { LetterTile } from '../common/LetterTile';
import { getMonogramColor } from '../theme/fixedColors';

const MONOGRAM_LENGTH = 2;

interface GymMonogramProps {
  gym: Pick<Gym, 'id' | 'name'>;
  size?: number;
}

export function GymMonogram({ gym, size = 48 }: GymMonogramProps): ReactElement {
  const monogram = Array.from(gym.name.replace(/\s/g, '')).slice(0, MONOGRAM_LENGTH).join('');
  return (
    <LetterTile
      aria-hidden
      size={size}
      fontSize={size * 0.33}
      color="white"
      backgroundColor={getMonogramColor(gym.id)}
    >
      {monogram.toUpperCase()}
    </LetterTile>
  );
}
