import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useSettingsStore } from '../../../store/settingsStore';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { timerColors } from '../../theme/fixedColors';
import { KoreanLettering } from './KoreanLettering';

const GOLD = timerColors.warning;
const STAR_SIZES = [12, 16, 12];

interface CardHeadlineProps {
  nickname: string;
  /** Shrinks the headline into a corner, to leave the photo's subject in view. */
  isOverPhoto: boolean;
}

export function CardHeadline({ nickname, isOverPhoto }: CardHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const isKorean = useSettingsStore(({ locale }) => locale === 'ko');
  const scale = isOverPhoto ? 0.44 : 1;

  return (
    <View style={[styles.area, isOverPhoto && styles.cornerArea]}>
      <View style={[styles.lockup, isOverPhoto && styles.cornerLockup]}>
        {!isOverPhoto && (
          <Row gap="xs">
            {STAR_SIZES.map((size, index) => (
              <Icon key={index} name="star" size={size} style={styles.star} />
            ))}
          </Row>
        )}
        {isKorean ? (
          <View role="img" aria-label={t('training.share.headline')}>
            <KoreanLettering width={284 * scale} />
          </View>
        ) : (
          <Text
            variant="numeralLarge"
            fontSize={50 * scale}
            color="white"
            align={isOverPhoto ? 'left' : 'center'}
            style={[styles.headline, { lineHeight: 52 * scale }]}
          >
            {t('training.share.headline')}
          </Text>
        )}
        <View style={styles.ribbon}>
          <Text variant="subheading" fontSize={isOverPhoto ? 11 : 14} style={styles.nickname}>
            {nickname}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  cornerArea: { alignItems: 'flex-start', justifyContent: 'flex-end', paddingBottom: 4 },
  lockup: { alignItems: 'center', gap: 7, transform: [{ rotate: '-5deg' }] },
  cornerLockup: { alignItems: 'flex-start', gap: 3 },
  star: { color: GOLD.background },
  headline: {
    paddingRight: 4,
    letterSpacing: 0,
    textShadowColor: timerColors.finished.background,
    textShadowOffset: { width: 2, height: 3 },
    textShadowRadius: 0.5,
  },
  ribbon: { paddingHorizontal: 14, paddingVertical: 3, backgroundColor: GOLD.background },
  nickname: { color: GOLD.foreground, fontWeight: '800', letterSpacing: 1 },
});
