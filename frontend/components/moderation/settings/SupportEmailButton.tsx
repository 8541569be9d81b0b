import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { showToast } from '../../../store/toastStore';
import { Button } from '../../common/Button';

/** The published contact address, which needs no account. */
export function SupportEmailButton(): ReactElement | null {
  const { t } = useTranslation();
  const address: unknown = Constants.expoConfig?.extra?.supportEmail;
  if (typeof address !== 'string') return null;
  return (
    <Button
      variant="secondary"
      icon="alternate-email"
      label={address}
      onPress={() =>
        openURL(`mailto:${address}`).catch(() =>
          showToast('info', t('moderation.contact.noMailApp', { address })),
        )
      }
    />
  );
}
