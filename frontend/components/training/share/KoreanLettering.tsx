import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { timerColors } from '../../theme/fixedColors';

const VIEW_WIDTH = 334;
const VIEW_HEIGHT = 116;
/** The shadow, then the letters. */
const LAYERS = [
  { color: timerColors.finished.background, transform: 'translate(21 5) skewX(-8)' },
  { color: timerColors.finished.foreground, transform: 'translate(17 0) skewX(-8)' },
];

/** 오운완, drawn because phones have no Korean font that is heavy enough for a poster. */
export function KoreanLettering({ width }: { width: number }): ReactElement {
  return (
    <Svg
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      {LAYERS.map(({ color, transform }) => (
        <G key={color} transform={transform} fill="none" stroke={color} strokeWidth={17}>
          <Rect x={13} y={9} width={68} height={50} rx={22} />
          <Path d="M47 59V101M0 101H94" />
          <Rect x={117} y={9} width={64} height={29} rx={14} />
          <Path d="M102 60H196M156 60V85M118 75V101H192" />
          <Rect x={215} y={9} width={42} height={30} rx={14} />
          <Path d="M236 39V60M204 60H269M284 0V85M284 39H310M222 75V101H297" />
        </G>
      ))}
    </Svg>
  );
}
