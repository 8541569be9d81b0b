import { providerSchema } from '@onetwo/domain/account/provider';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSignIn } from '../../hooks/account/useSignIn';
import { useTranslation } from '../../hooks/common/useTranslation';
import { getErrorMessage } from '../../lib/errors';
import { Notice } from '../common/Notice';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { providerColors } from '../theme/fixedColors';
import { radius, spacing } from '../theme/tokens';
import { ProviderLogo } from './ProviderLogo';

/** The four sign-in buttons, equal in size as Google and Apple require. */
export function ProviderButtons(): ReactElement {
  const { t } = useTranslation();
  const { signIn, busyProvider, error } = useSignIn();
  return (
    <Column gap="sm">
      {error && <Notice tone="danger" message={getErrorMessage(error, t)} />}
      {providerSchema.options.map((provider) => {
        const { background, foreground, border } = providerColors[provider];
        return (
          <Touchable
            key={provider}
            label={t(`account.providers.${provider}`)}
            aria-busy={busyProvider === provider}
            disabled={busyProvider !== null}
            onPress={() => signIn(provider)}
            style={[styles.button, { backgroundColor: background, borderColor: border }]}
          >
            {busyProvider === provider ? (
              <ActivityIndicator aria-hidden color={foreground} />
            ) : (
              <ProviderLogo provider={provider} />
            )}
            <Text variant="subheading" align="center" style={[styles.label, { color: foreground }]}>
              {t(`account.providers.${provider}`)}
            </Text>
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  // The margin balances the logo, so that the label is centred in the button.
  label: { flex: 1, marginRight: spacing.xl, fontWeight: '600' },
});
