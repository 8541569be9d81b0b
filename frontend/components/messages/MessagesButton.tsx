import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useUnreadMessageCount } from '../../hooks/messages/useConversations';
import { requireSignIn } from '../../store/signInPromptStore';
import { IconButton } from '../common/IconButton';

export function MessagesButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="mail-outline"
      label={t('messages.title')}
      count={useUnreadMessageCount()}
      onPress={() => requireSignIn(() => router.push('/messages'))}
    />
  );
}
