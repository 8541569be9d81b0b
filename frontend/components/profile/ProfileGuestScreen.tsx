import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../common/BackHeader';
import { GuestState } from '../common/GuestState';
import { Screen } from '../common/Screen';

/** What a guest sees when a link opens a profile screen that needs an account. */
export function ProfileGuestScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={title} />}>
      <GuestState
        icon="sports-mma"
        title={t('profile.guest.title')}
        message={t('profile.guest.message')}
      />
    </Screen>
  );
}
