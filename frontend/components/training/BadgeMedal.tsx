import { BADGE_TARGETS, type BadgeCode } from '@onetwo/domain/training/badges';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTranslation } from '../../hooks/common/useTranslation';
import { Text } from '../common/Text';
import { shareCardGradients, timerColors } from '../theme/fixedColors';
import { useTheme } from '../theme/useTheme';

const STRAP_COLORS: Record<BadgeCode, string> = {
  streak7: shareCardGradients.emerald[0],
  streak30: shareCardGradients.red[0],
  weeks4: shareCardGradients.blue[0],
  weeks12: shareCardGradients.night[0],
};
const GOLD = timerColors.warning;
const STRAP_PATH =
  'M4 30H14Q22 30 28 18H72Q78 30 86 30H96Q100 30 100 34V54Q100 58 96 58H86Q78 58 72 70H28Q22 58 14 58H4Q0 58 0 54V34Q0 30 4 30Z';
const PLATE_PATH =
  'M50 3L61 10L74 12L79 25L85 44L79 63L74 76L61 78L50 85L39 78L26 76L21 63L15 44L21 25L26 12L39 10Z';
const ASPECT_RATIO = 100 / 88;

interface BadgeMedalProps {
  code: BadgeCode;
  isEarned: boolean;
  width: number;
}

/** A championship belt with the streak's length on its plate. It is grey until it is earned. */
export function BadgeMedal({ code, isEarned, width }: BadgeMedalProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { unit, length } = BADGE_TARGETS[code];
  const strapColor = isEarned ? STRAP_COLORS[code] : colors.border;
  const plateColor = isEarned ? GOLD.background : colors.surfaceMuted;
  const textColor = isEarned ? 'white' : 'textSecondary';

  return (
    <View aria-hidden style={{ width, height: width / ASPECT_RATIO }}>
      <Svg width="100%" height="100%" viewBox="0 0 100 88">
        <Path d={STRAP_PATH} fill={strapColor} />
        <Rect x={4} y={37} width={7} height={14} rx={2} fill={plateColor} />
        <Rect x={89} y={37} width={7} height={14} rx={2} fill={plateColor} />
        <Path
          d={PLATE_PATH}
          fill={plateColor}
          stroke={isEarned ? plateColor : colors.border}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Circle
          cx={50}
          cy={44}
          r={30}
          fill="none"
          stroke={isEarned ? GOLD.track : colors.border}
          strokeWidth={2.5}
          strokeDasharray="0.1 5.79"
          strokeLinecap="round"
        />
        <Circle cx={50} cy={44} r={26} fill={isEarned ? strapColor : colors.surface} />
      </Svg>
      <View style={styles.plate}>
        <Text variant="numeralSmall" color={textColor} fontSize={width * 0.25}>
          {length}
        </Text>
        <Text
          variant="numeralSmall"
          color={textColor}
          fontSize={width * 0.09}
          style={{ marginTop: -width * 0.05 }}
        >
          {t(`training.badges.unit.${unit}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
});
