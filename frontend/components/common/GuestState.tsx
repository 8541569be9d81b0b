import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { openSignInPrompt } from '../../store/signInPromptStore';
import { EmptyState, type EmptyStateProps } from './EmptyState';

export function GuestState(props: Omit<EmptyStateProps, 'action'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...props}
      action={{ label: t('common.actions.signIn'), onPress: openSignInPrompt }}
    />
  );
}
