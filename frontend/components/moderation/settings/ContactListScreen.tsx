import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useUid } from '../../../hooks/account/useSession';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useOwnContactRequests } from '../../../hooks/moderation/useContactRequests';
import { BackHeader } from '../../common/BackHeader';
import { Button } from '../../common/Button';
import { GuestState } from '../../common/GuestState';
import { QueryList } from '../../common/QueryList';
import { Screen } from '../../common/Screen';
import { ContactRequestCard } from '../ContactRequestCard';
import { SupportEmailButton } from './SupportEmailButton';

function OwnRequestList({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation();
  const requestsQuery = useOwnContactRequests(uid);
  return (
    <QueryList
      query={requestsQuery}
      getKey={({ id }) => id}
      renderCard={(item) => <ContactRequestCard request={item} />}
      emptyState={{
        icon: 'support-agent',
        title: t('moderation.contact.emptyTitle'),
        message: t('moderation.contact.emptyMessage'),
      }}
    />
  );
}

export function ContactListScreen(): ReactElement {
  const { t } = useTranslation();
  const uid = useUid();
  const header = <BackHeader title={t('moderation.contact.title')} />;
  if (uid === null) {
    return (
      <Screen header={header} footer={<SupportEmailButton />}>
        <GuestState
          icon="support-agent"
          title={t('moderation.contact.guestTitle')}
          message={t('moderation.contact.guestMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          size="large"
          icon="edit"
          label={t('moderation.contact.newTitle')}
          onPress={() => router.push('/settings/contact/new')}
        />
      }
    >
      <OwnRequestList uid={uid} />
    </Screen>
  );
}
