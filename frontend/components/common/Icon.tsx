import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import type { IconName as MaterialIconName } from '../../lib/iconName';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

export type IconName = MaterialIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** A decorative icon: screen readers skip it. */
export function Icon({ name, size = 20, color = 'text', style }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
