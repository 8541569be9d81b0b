import { BADGE_TARGETS, type BadgeCode } from '@onetwo/domain/training/badges';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { useTranslation } from '../../hooks/common/useTranslation';
import { playHaptic } from '../../lib/haptics';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { timerColors } from '../theme/fixedColors';
import { BadgeMedal } from './BadgeMedal';
import { Glow } from './Glow';

const MEDAL_WIDTH = 176;
const STAGE_SIZE = 232;
/** Lets the sheet finish opening first. */
const ENTRANCE_DELAY_MS = 200;

interface BadgeSheetProps {
  code: BadgeCode;
  status: 'locked' | 'earned' | 'justEarned';
  onClose: () => void;
}

export function BadgeSheet({ code, status, onClose }: BadgeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { unit, length } = BADGE_TARGETS[code];
  const scale = useSharedValue(status === 'justEarned' ? 0.3 : 1);
  const entranceStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (status !== 'justEarned') return;
    playHaptic('success');
    scale.set(withDelay(ENTRANCE_DELAY_MS, withSpring(1, { duration: 600, dampingRatio: 0.45 })));
  }, [status, scale]);

  return (
    <Sheet isOpen onClose={onClose} title={t(`training.badges.status.${status}`)}>
      <Column gap="xs" style={styles.content}>
        <Animated.View style={[styles.stage, entranceStyle]}>
          {status !== 'locked' && (
            <View style={StyleSheet.absoluteFill}>
              <Glow size={STAGE_SIZE} color={timerColors.warning.background} opacity={0.7} />
            </View>
          )}
          <BadgeMedal code={code} isEarned={status !== 'locked'} width={MEDAL_WIDTH} />
        </Animated.View>
        <Text variant="display" align="center">
          {t(`training.streak.${unit}`, { count: length })}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`training.badges.requirement.${unit}`, { length })}
        </Text>
      </Column>
      <Button label={t('common.actions.confirm')} size="large" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center' },
  stage: { width: STAGE_SIZE, height: STAGE_SIZE, alignItems: 'center', justifyContent: 'center' },
});
