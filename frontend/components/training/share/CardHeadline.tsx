import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { timerColors } from '../../theme/fixedColors';

const GOLD = timerColors.warning;
const STAR_SIZES = [9, 12, 16, 12, 9];

interface CardHeadlineProps {
  nickname: string;
  isLarge: boolean;
  /** Moves a smaller headline down, to leave the photo's subject in view. */
  isOverPhoto: boolean;
}

export function CardHeadline({ nickname, isLarge, isOverPhoto }: CardHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const headline = t(isOverPhoto ? 'training.share.headlineInOneLine' : 'training.share.headline');
  const isLatin = /[A-Z]/.test(headline);
  // Three Hangul syllables fill the card at about twice the size of the longest English word.
  const fontSize = (isLatin ? 52 : 98) * (isOverPhoto ? 0.58 : 1);

  return (
    <View style={[styles.area, isOverPhoto && styles.overPhoto]}>
      <View style={styles.lockup}>
        {!isOverPhoto && (
          <Row gap="xs" style={isLarge && styles.spaciousStars}>
            {STAR_SIZES.map((size, index) => (
              <Icon key={index} name="star" size={size} style={styles.star} />
            ))}
          </Row>
        )}
        <Text
          variant={isLatin ? 'numeralLarge' : 'display'}
          fontSize={fontSize}
          color="white"
          align="center"
          style={[
            styles.headline,
            !isLatin && styles.hangul,
            { lineHeight: fontSize * (isLatin ? 1.05 : 1.14) },
          ]}
        >
          {headline}
        </Text>
        <View style={styles.ribbon}>
          <Text variant="subheading" fontSize={14} numberOfLines={1} style={styles.nickname}>
            {nickname}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  overPhoto: { justifyContent: 'flex-end', paddingBottom: 6 },
  lockup: { alignItems: 'center', transform: [{ rotate: '-5deg' }] },
  spaciousStars: { marginBottom: 8 },
  star: { color: GOLD.background },
  headline: {
    paddingHorizontal: 6,
    textShadowColor: timerColors.finished.background,
    textShadowOffset: { width: 3, height: 4 },
    textShadowRadius: 0.5,
  },
  hangul: { fontWeight: '900', letterSpacing: -3 },
  ribbon: {
    marginTop: 4,
    paddingHorizontal: 16,
    paddingVertical: 4,
    backgroundColor: GOLD.background,
  },
  nickname: { color: GOLD.foreground, fontWeight: '800', letterSpacing: 1 },
});
