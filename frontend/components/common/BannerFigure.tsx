import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface BannerFigureProps {
  label: string;
  value: string | number;
}

/** A number over its label, inside a `RingBanner`. */
export function BannerFigure({ label, value }: BannerFigureProps): ReactElement {
  return (
    <View accessible>
      <Text variant="numeral" fontSize={30} color="onBand">
        {value}
      </Text>
      <Text variant="caption" color="onBand">
        {label}
      </Text>
    </View>
  );
}
