import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import type { IconName as MaterialIconName } from '../../lib/iconName';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import { GloveIcon } from './GloveIcon';

export type IconName = MaterialIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Without a label, the icon is decorative and screen readers skip it. */
  label?: string;
  style?: StyleProp<TextStyle>;
}

export function Icon({ name, size = 20, color = 'text', label, style }: IconProps): ReactElement {
  const { colors } = useTheme();
  // MaterialIcons' only glove is the fingerless kind, which boxers do not wear.
  if (name === 'sports-mma') {
    return <GloveIcon size={size} fill={StyleSheet.flatten(style)?.color ?? colors[color]} />;
  }
  return (
    <MaterialIcons
      aria-hidden={label === undefined}
      aria-label={label}
      role={label === undefined ? undefined : 'img'}
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
