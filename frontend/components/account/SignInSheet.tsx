import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { closeSignInPrompt, useSignInPromptStore } from '../../store/signInPromptStore';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { spacing } from '../theme/tokens';
import { ProviderButtons } from './ProviderButtons';

export function SignInSheet(): ReactElement {
  const { t } = useTranslation();
  const isOpen = useSignInPromptStore((prompt) => prompt.isOpen);
  return (
    <Sheet isOpen={isOpen} onClose={closeSignInPrompt} title={t('account.signIn.title')}>
      <Text variant="bodySmall" color="textSecondary" style={{ marginTop: -spacing.sm }}>
        {t('account.signIn.message')}
      </Text>
      <ProviderButtons />
    </Sheet>
  );
}
