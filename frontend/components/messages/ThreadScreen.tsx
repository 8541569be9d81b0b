import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useUid } from '../../hooks/account/useSession';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useVisibleProfile } from '../../hooks/profile/useVisibleProfile';
import { BackHeader } from '../common/BackHeader';
import { ListSkeleton } from '../common/ListSkeleton';
import { NotFoundState } from '../common/NotFoundState';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { MessagesGuestState } from './MessagesGuestState';
import { ThreadView } from './ThreadView';

export function ThreadScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const uid = useUid();
  const { query, profile: peer } = useVisibleProfile(userId);

  if (uid !== null && peer && peer.id !== uid) {
    return <ThreadView key={`${uid}:${peer.id}`} uid={uid} peer={peer} />;
  }
  const notFound = <NotFoundState message={t('messages.unavailable')} />;
  return (
    <Screen header={<BackHeader title={t('messages.title')} />}>
      {uid === null ? (
        <MessagesGuestState />
      ) : (
        <QueryView
          query={query}
          skeleton={<ListSkeleton rowCount={4} variant="row" />}
          notFound={notFound}
        >
          {() => notFound}
        </QueryView>
      )}
    </Screen>
  );
}
