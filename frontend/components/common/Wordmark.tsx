import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTranslation } from '../../hooks/common/useTranslation';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

const VIEW_WIDTH = 131;
const VIEW_HEIGHT = 24;

interface WordmarkProps {
  height?: number;
  /** Draws both words in one colour. */
  color?: ColorName;
}

export function Wordmark({ height = 20, color }: WordmarkProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('common.appName')}>
      <Svg
        width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
        height={height}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <G
          transform="translate(4 0) skewX(-10)"
          fill="none"
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <G stroke={colors[color ?? 'text']}>
            <Rect x={2.5} y={2.5} width={14} height={19} rx={6} />
            <Path d="M24 21.5V2.5L37 21.5V2.5M55 2.5H44.5V21.5H55M44.5 12H53" />
          </G>
          <G stroke={colors[color ?? 'primary']}>
            <Path d="M62 2.5H76M69 2.5V21.5M82.5 2.5L86.5 21.5L92.5 7L98.5 21.5L102.5 2.5" />
            <Rect x={109.5} y={2.5} width={14} height={19} rx={6} />
          </G>
        </G>
      </Svg>
    </View>
  );
}
