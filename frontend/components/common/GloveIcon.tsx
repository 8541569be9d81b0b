import type { ReactElement } from 'react';
import type { ColorValue } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

/** The glove of the app icon. */
export function GloveIcon({ size, fill }: { size: number; fill: ColorValue }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G transform="translate(49 45) rotate(28) translate(-54 -48)" fill={fill}>
        <Path d="M34 33C34 15 44 6 59 6s28 10 28 30c0 13-4 22-10 30H37C25 62 14 55 14 44c0-9 7-13 13-12 0 9 3 15 10 20l4-5c-5-4-7-8-7-14z" />
        <Rect x={36} y={73} width={41} height={20} rx={5} />
      </G>
    </Svg>
  );
}
