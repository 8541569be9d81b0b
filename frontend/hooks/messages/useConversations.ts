import { getPeerId, type Conversation } from '@onetwo/domain/messages/conversation';
import { filterBlocked } from '@onetwo/domain/moderation/block';
import {
  watchConversations,
  watchUnreadConversations,
} from '../../services/messages/conversations';
import { useUid } from '../account/useSession';
import { useLiveList, type LiveList } from '../common/useLiveList';
import { useLiveQuery } from '../common/useLiveQuery';
import { useServices } from '../common/useServices';
import { useBlockedUserIds } from '../moderation/useBlockedUserIds';

function useUnblockedConversations(
  uid: string | null,
  conversations: Conversation[] = [],
): Conversation[] {
  const blockedUserIds = useBlockedUserIds();
  return filterBlocked(conversations, blockedUserIds, ({ id }) => uid && getPeerId(id, uid));
}

export function useConversations(
  uid: string,
): LiveList<Conversation> & { conversations: Conversation[] } {
  const services = useServices();
  const list = useLiveList(['conversations', uid], (itemCount) =>
    watchConversations(services, uid, itemCount),
  );
  return { ...list, conversations: useUnblockedConversations(uid, list.query.data?.items) };
}

/** Zero for a guest. */
export function useUnreadMessageCount(): number {
  const services = useServices();
  const uid = useUid();
  const { data } = useLiveQuery({
    queryKey: ['unreadConversations', uid],
    subscribe: uid ? watchUnreadConversations(services, uid) : null,
  });
  const conversations = useUnblockedConversations(uid, data);
  if (uid === null) return 0;
  return conversations.reduce((sum, { unreadCounts }) => sum + (unreadCounts[uid] ?? 0), 0);
}
