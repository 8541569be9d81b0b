import type { Profile } from '@onetwo/domain/account/profile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useGym } from '../../hooks/gyms/useGym';
import { useThread } from '../../hooks/messages/useThread';
import { useModerationActions } from '../../hooks/moderation/useModerationActions';
import { goBack } from '../../lib/navigation';
import { showActionSheet } from '../../store/dialogStore';
import { BackHeader } from '../common/BackHeader';
import { Divider } from '../common/Divider';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { ThreadSkeleton } from './ThreadSkeleton';

interface ThreadViewProps {
  uid: string;
  peer: Profile;
}

export function ThreadView({ uid, peer }: ThreadViewProps): ReactElement {
  const { t } = useTranslation();
  const thread = useThread(uid, peer.id);
  const getModerationActions = useModerationActions();
  const { data: gym } = useGym(peer.coachedGymIds[0] ?? peer.gymIds[0] ?? null);

  function showMenu(): void {
    showActionSheet({
      title: peer.nickname,
      actions: [
        {
          label: t('messages.viewProfile'),
          icon: 'person-outline',
          onPress: () => router.push(`/members/${peer.id}`),
        },
        ...getModerationActions(
          { targetType: 'user', targetId: peer.id, ownerId: peer.id },
          goBack,
        ),
      ],
    });
  }

  return (
    <Screen
      avoidsKeyboard
      header={
        <>
          <BackHeader title={peer.nickname} subtitle={gym?.name}>
            <IconButton icon="more-horiz" label={t('common.actions.more')} onPress={showMenu} />
          </BackHeader>
          <Divider />
        </>
      }
      footer={<MessageComposer onSend={thread.outbox.send} />}
    >
      {thread.messages.length > 0 ? (
        <MessageList thread={thread} uid={uid} />
      ) : (
        <QueryView query={thread.history.latestQuery} skeleton={<ThreadSkeleton />}>
          {() => (
            <EmptyState
              icon="waving-hand"
              title={t('messages.start.title', { nickname: peer.nickname })}
              message={t(
                peer.coachedGymIds.length > 0
                  ? 'messages.start.coachMessage'
                  : 'messages.start.message',
              )}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
