import type { Gym } from '@onetwo/domain/gyms/gym';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../common/Text';
import { getMonogramColor } from '../theme/fixedColors';

const MONOGRAM_LENGTH = 2;

interface GymMonogramProps {
  gym: Pick<Gym, 'id' | 'name'>;
  size?: number;
}

export function GymMonogram({ gym, size = 48 }: GymMonogramProps): ReactElement {
  const monogram = Array.from(gym.name.replace(/\s/g, '')).slice(0, MONOGRAM_LENGTH).join('');
  const shape = { width: size, height: size, borderRadius: size * 0.28 };

  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: getMonogramColor(gym.id) }]}>
      <Text variant="subheading" color="white" fontSize={size * 0.33}>
        {monogram.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
