import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size * 0.3,
        backgroundColor: colors[tones[tone].tint],
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={tones[tone].foreground} />
    </View>
  );
}
