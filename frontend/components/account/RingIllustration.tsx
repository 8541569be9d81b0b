import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { cornerFills } from '../theme/fixedColors';
import { useTheme } from '../theme/useTheme';

const ROPE_HEIGHTS = [62, 92, 122];

/** An upright glove in a 100-unit square. */
function Glove({ fill, transform }: { fill: string; transform: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Path
        d="M30 33C30 15 42 6 58 6s28 10 28 30c0 14-4 25-11 34H38C26 65 15 56 15 44c0-12 10-15 15-11z"
        fill={fill}
      />
      <G fill="none" strokeLinecap="round" strokeWidth={3.5}>
        <Path d="M30 33c1 9 5 15 11 18" stroke={colors.black} opacity={0.25} />
        <Path d="M58 15c10 0 17 6 19 15" stroke={colors.white} opacity={0.5} />
      </G>
      <Rect x={36} y={69} width={41} height={25} rx={5} fill={fill} />
      <Rect x={36} y={69} width={41} height={5} fill={colors.black} opacity={0.22} />
      <Rect x={46} y={79} width={21} height={9} rx={2.5} fill={colors.white} />
    </G>
  );
}

/** A red and a blue glove that touch in front of the ropes. It fills its parent. */
export function RingIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 180">
      <Circle cx={160} cy={90} r={88} fill={colors.primaryTint} />
      {ROPE_HEIGHTS.map((y) => (
        <Path
          key={y}
          d={`M14 ${y}Q160 ${y + 14} 306 ${y}`}
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
          opacity={0.4}
        />
      ))}
      <Rect x={4} y={44} width={14} height={98} rx={7} fill={cornerFills.red} />
      <Rect x={302} y={44} width={14} height={98} rx={7} fill={cornerFills.blue} />
      <Glove
        fill={cornerFills.red}
        transform="translate(107 102) rotate(38) scale(1.3) translate(-50 -50)"
      />
      <Glove
        fill={cornerFills.blue}
        transform="translate(213 102) rotate(-38) scale(-1.3 1.3) translate(-50 -50)"
      />
      <Path
        d="M160 40V20M143 42l-9-15M177 42l9-15"
        stroke={colors.primary}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
