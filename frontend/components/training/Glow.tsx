import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

interface GlowProps {
  size: number;
  color: string;
  /** At the centre. It fades to nothing at the rim. */
  opacity: number;
}

/** A disc of light. It has no rays, which in Korea would recall the Rising Sun flag. */
export function Glow({ size, color, opacity }: GlowProps): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 2 2">
      <Defs>
        <RadialGradient id={gradientId} cx={1} cy={1} r={1} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={1} cy={1} r={1} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
