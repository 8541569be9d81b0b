import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { GuestState } from '../common/GuestState';

export function MessagesGuestState(): ReactElement {
  const { t } = useTranslation();
  return (
    <GuestState
      icon="mail-outline"
      title={t('messages.guest.title')}
      message={t('messages.guest.message')}
    />
  );
}
