import type { DraftPhoto } from '@onetwo/domain/media/photo';
import { isSameGroup, startsNewDay } from '@onetwo/domain/messages/thread';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import type { Thread } from '../../hooks/messages/useThread';
import { Button } from '../common/Button';
import { PhotoViewer } from '../media/PhotoViewer';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { MessageRow } from './MessageRow';

interface MessageListProps {
  thread: Thread;
  uid: string;
}

/** An inverted list, so that it opens at the newest message and older pages do not shift it. */
export function MessageList({ thread, uid }: MessageListProps): ReactElement {
  const { conversationId, messages, peerReadAt, history, outbox } = thread;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef<FlatList>(null);
  const [openPhoto, setOpenPhoto] = useState<DraftPhoto | null>(null);

  const newestUnsentId = outbox.messages.at(-1)?.id;
  useEffect(() => {
    if (newestUnsentId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestUnsentId]);

  const lastSentId = messages.find(
    (message) => message.senderId === uid && !('status' in message),
  )?.id;

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={messages}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            conversationId={conversationId}
            isOwn={item.senderId === uid}
            startsDay={startsNewDay(item, messages[index + 1])}
            startsGroup={!isSameGroup(item, messages[index + 1])}
            endsGroup={!isSameGroup(item, messages[index - 1])}
            isRead={item.id === lastSentId ? item.createdAt <= peerReadAt : null}
            onOpenPhoto={setOpenPhoto}
            onRetry={outbox.retry}
            onDiscard={outbox.remove}
          />
        )}
        initialNumToRender={15}
        windowSize={7}
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 120 }}
        onEndReached={history.olderStatus === 'error' ? undefined : history.loadOlder}
        onEndReachedThreshold={0.5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={
          <View style={styles.olderStatus}>
            {history.olderStatus === 'pending' && <ActivityIndicator color={colors.primaryText} />}
            {history.olderStatus === 'error' && (
              <Button
                label={t('messages.retryOlder')}
                icon="refresh"
                variant="secondary"
                size="small"
                onPress={history.loadOlder}
              />
            )}
          </View>
        }
      />
      <PhotoViewer
        photos={openPhoto ? [openPhoto] : []}
        index={openPhoto ? 0 : null}
        onClose={() => setOpenPhoto(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  olderStatus: { alignItems: 'center' },
});
