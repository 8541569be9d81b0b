import type { Message } from '@onetwo/domain/messages/message';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { logError } from '../../lib/logError';
import { storeReadMarker, watchReadMarkers } from '../../services/messages/conversations';
import { useLiveQuery } from '../common/useLiveQuery';
import { useServices } from '../common/useServices';

const subscribeToAppState = (listener: () => void): (() => void) =>
  focusManager.subscribe(listener);

/** Marks `messages` as read while they are on screen. Returns how far the other member has read. */
export function useReadMarkers(conversationId: string, uid: string, messages: Message[]): number {
  const services = useServices();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(subscribeToAppState, () => focusManager.isFocused());
  const { data: markers } = useLiveQuery({
    queryKey: ['readMarkers', conversationId],
    subscribe: watchReadMarkers(services, conversationId),
  });

  const ownReadAt = markers?.find(({ id }) => id === uid)?.readAt ?? 0;
  const lastReceivedAt = messages.find(({ senderId }) => senderId !== uid)?.createdAt ?? 0;
  const canMark = isScreenFocused && isAppActive && markers !== undefined;
  // Only rises, so a write that the server refuses and the listener rolls back is not repeated.
  const markedAtRef = useRef(0);
  useEffect(() => {
    if (!canMark || lastReceivedAt <= Math.max(ownReadAt, markedAtRef.current)) return;
    markedAtRef.current = lastReceivedAt;
    storeReadMarker(services, conversationId, uid, lastReceivedAt).catch((error) =>
      logError('Storing the read marker failed', error),
    );
  }, [canMark, lastReceivedAt, ownReadAt, services, conversationId, uid]);

  return markers?.find(({ id }) => id !== uid)?.readAt ?? 0;
}
