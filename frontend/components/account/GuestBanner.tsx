import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { openSignInPrompt } from '../../store/signInPromptStore';
import { Button } from '../common/Button';
import { RingBanner } from '../common/RingBanner';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { useTheme } from '../theme/useTheme';

interface GuestBannerProps {
  title: string;
  message: string;
}

/** Invites a guest to sign in, at the top of a tab that has other content below. */
export function GuestBanner({ title, message }: GuestBannerProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  return (
    <RingBanner>
      <Column gap="xs">
        <Text role="heading" variant="title" color="onBand">
          {title}
        </Text>
        <Text variant="bodySmall" color="onBand">
          {message}
        </Text>
      </Column>
      <Button
        variant={isDark ? 'primary' : 'secondary'}
        label={t('common.actions.signIn')}
        onPress={openSignInPrompt}
        style={styles.button}
      />
    </RingBanner>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', minWidth: 132 } });
