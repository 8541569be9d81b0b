import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useUid } from '../../hooks/account/useSession';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useConversations } from '../../hooks/messages/useConversations';
import { BackHeader } from '../common/BackHeader';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { List } from '../common/List';
import { ListSkeleton } from '../common/ListSkeleton';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { ConversationRow } from './ConversationRow';
import { MessagesGuestState } from './MessagesGuestState';

function openMemberSearch(): void {
  router.push('/search?scope=members');
}

function ConversationList({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation();
  const { query, conversations, loadMore } = useConversations(uid);
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={7} variant="card" />}>
      {() => (
        <List
          hasGutter
          gap="sm"
          data={conversations}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ConversationRow conversation={item} uid={uid} />}
          onEndReached={loadMore}
          ListEmptyComponent={
            <EmptyState
              icon="mail-outline"
              title={t('messages.empty.title')}
              message={t('messages.empty.message')}
              action={{ label: t('profile.findMembers'), onPress: openMemberSearch }}
            />
          }
        />
      )}
    </QueryView>
  );
}

export function ConversationsScreen(): ReactElement {
  const { t } = useTranslation();
  const uid = useUid();
  return (
    <Screen
      header={
        <BackHeader title={t('messages.title')}>
          {uid !== null && (
            <IconButton
              icon="edit"
              label={t('messages.newConversation')}
              onPress={openMemberSearch}
            />
          )}
        </BackHeader>
      }
    >
      {uid === null ? <MessagesGuestState /> : <ConversationList key={uid} uid={uid} />}
    </Screen>
  );
}
