import type { DraftPhoto } from '@onetwo/domain/media/photo';
import type { OutboxMessage } from '@onetwo/domain/messages/outbox';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat';
import { useTranslation } from '../../hooks/common/useTranslation';
import type { ThreadMessage } from '../../hooks/messages/useThread';
import { useModerationActions } from '../../hooks/moderation/useModerationActions';
import { showActionSheet } from '../../store/dialogStore';
import { Avatar } from '../account/Avatar';
import { Text } from '../common/Text';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';
import { MessageBubble } from './MessageBubble';
import { SendFailure } from './SendFailure';

const AVATAR_SIZE = 32;

interface MessageRowProps {
  message: ThreadMessage;
  conversationId: string;
  isOwn: boolean;
  startsDay: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
  /** Null for every message but the member's last sent one, which shows the read state. */
  isRead: boolean | null;
  onOpenPhoto: (photo: DraftPhoto) => void;
  onRetry: (message: OutboxMessage) => void;
  onDiscard: (message: OutboxMessage) => void;
}

export function MessageRow({
  message,
  conversationId,
  isOwn,
  startsDay,
  startsGroup,
  endsGroup,
  isRead,
  onOpenPhoto,
  onRetry,
  onDiscard,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatTime } = useFormat();
  const getModerationActions = useModerationActions();
  const unsentMessage = 'status' in message ? message : null;

  function showMenu(): void {
    const { id: targetId, senderId: ownerId } = message;
    showActionSheet({
      actions: getModerationActions({
        targetType: 'message',
        targetId,
        ownerId,
        parentId: conversationId,
      }),
    });
  }

  return (
    <View testID="message-row">
      {startsDay && (
        <View style={styles.daySeparator}>
          <Text variant="caption" color="textSecondary">
            {formatDate(message.createdAt)}
          </Text>
        </View>
      )}
      <View style={[styles.row, isOwn && styles.ownRow, startsGroup && styles.groupStart]}>
        {!isOwn && (
          <View style={styles.avatar}>
            {startsGroup && <Avatar userId={message.senderId} size={AVATAR_SIZE} />}
          </View>
        )}
        <MessageBubble
          message={message}
          isOwn={isOwn}
          onOpenPhoto={onOpenPhoto}
          onShowMenu={isOwn ? undefined : showMenu}
        />
        <View style={[styles.details, isOwn && styles.ownDetails]}>
          {isRead !== null && (
            <Text variant="micro" color={isRead ? 'primaryText' : 'textSecondary'}>
              {t(isRead ? 'messages.read' : 'messages.sent')}
            </Text>
          )}
          {unsentMessage?.status === 'sending' && (
            <Text variant="micro" color="textSecondary">
              {t('messages.sending')}
            </Text>
          )}
          {!unsentMessage && (endsGroup || isRead !== null) && (
            <Text variant="micro" color="textSecondary">
              {formatTime(message.createdAt)}
            </Text>
          )}
        </View>
      </View>
      {unsentMessage && unsentMessage.status !== 'sending' && (
        <SendFailure message={unsentMessage} onRetry={onRetry} onDiscard={onDiscard} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  daySeparator: {
    alignSelf: 'center',
    marginTop: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  ownRow: { flexDirection: 'row-reverse' },
  groupStart: { marginTop: spacing.md },
  avatar: { width: AVATAR_SIZE },
  details: { minWidth: 40, justifyContent: 'flex-end' },
  ownDetails: { alignItems: 'flex-end' },
}));
