import { useId, type ReactElement } from 'react';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

const RAY_COUNT = 18;
const RADIUS = 100;

function getRimPoint(halfRayIndex: number): string {
  const angle = (halfRayIndex * Math.PI) / RAY_COUNT;
  return `${(RADIUS * Math.cos(angle)).toFixed(2)} ${(RADIUS * Math.sin(angle)).toFixed(2)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) => `M0 0L${getRimPoint(2 * index)}L${getRimPoint(2 * index + 1)}Z`,
).join('');

interface SunburstProps {
  size: number;
  color: string;
  /** At the centre. The rays fade to nothing at the rim. */
  opacity: number;
}

export function Sunburst({ size, color, opacity }: SunburstProps): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
      <Defs>
        <RadialGradient id={gradientId} cx={0} cy={0} r={RADIUS} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
