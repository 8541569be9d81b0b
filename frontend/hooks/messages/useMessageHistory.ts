import type { Message } from '@onetwo/domain/messages/message';
import { mergeLatestMessages, type MessagePage } from '@onetwo/domain/messages/thread';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { LivePage } from '../../services/common/newestPages';
import { fetchMessagesBefore, watchLatestMessages } from '../../services/messages/messages';
import { useLiveQuery } from '../common/useLiveQuery';
import { useServices } from '../common/useServices';

const EMPTY_PAGE: MessagePage = { items: [], hasMore: false };

export interface MessageHistory {
  latestQuery: UseQueryResult<LivePage<Message>>;
  /** Every loaded message, newest first. */
  messages: Message[];
  olderStatus: 'idle' | 'pending' | 'success' | 'error';
  loadOlder: () => void;
}

/** Listens to the newest page only. Older pages are read once, when the member scrolls to them. */
export function useMessageHistory(conversationId: string): MessageHistory {
  const services = useServices();
  const latestQuery = useLiveQuery({
    queryKey: ['latestMessages', conversationId],
    subscribe: watchLatestMessages(services, conversationId),
    isPersisted: true,
  });
  const latestPage = latestQuery.data ?? EMPTY_PAGE;

  const [mergedPage, setMergedPage] = useState(latestPage);
  const [history, setHistory] = useState(latestPage);
  if (latestPage !== mergedPage) {
    setMergedPage(latestPage);
    setHistory(mergeLatestMessages(history, latestPage));
  }

  const olderPage = useMutation({
    meta: { showsOwnError: true },
    mutationFn: (oldest: Message) => fetchMessagesBefore(services, conversationId, oldest),
    onSuccess: ({ items, hasMore }, oldest) =>
      setHistory((current) =>
        current.items.at(-1)?.id === oldest.id
          ? { items: [...current.items, ...items], hasMore }
          : current,
      ),
  });

  function loadOlder(): void {
    const oldest = history.items.at(-1);
    if (oldest && history.hasMore && !olderPage.isPending) olderPage.mutate(oldest);
  }

  return { latestQuery, messages: history.items, olderStatus: olderPage.status, loadOlder };
}
