import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { goBack } from '../../lib/navigation';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { Screen } from '../common/Screen';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Wordmark } from '../common/Wordmark';
import { spacing } from '../theme/tokens';
import { ProviderButtons } from './ProviderButtons';
import { RingIllustration } from './RingIllustration';

const FEATURES = [
  { key: 'community', icon: 'forum' },
  { key: 'training', icon: 'timer' },
  { key: 'tournaments', icon: 'emoji-events' },
] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isScrollable>
      <Row style={styles.wordmark}>
        <Wordmark height={22} />
      </Row>
      <View aria-hidden style={styles.illustration}>
        <View style={StyleSheet.absoluteFill}>
          <RingIllustration />
        </View>
      </View>
      <Text role="heading" variant="display">
        {t('account.onboarding.headline')}
      </Text>
      <Column gap="sm" style={styles.features}>
        {FEATURES.map(({ key, icon }) => (
          <Row key={key} gap="md">
            <IconTile icon={icon} size={28} />
            <Text variant="bodySmall" color="textSecondary" style={styles.feature}>
              {t(`account.onboarding.${key}`)}
            </Text>
          </Row>
        ))}
      </Column>
      <Column gap="xs" style={styles.actions}>
        <ProviderButtons />
        <Button variant="ghost" label={t('account.onboarding.browse')} onPress={goBack} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wordmark: { marginTop: spacing.sm },
  // It takes the height that is left, so that the buttons fit a small phone.
  illustration: { flexGrow: 1 },
  features: { marginBottom: spacing.sm },
  feature: { flex: 1 },
  actions: { marginBottom: -spacing.lg },
});
