import { getPeerId, type Conversation } from '@onetwo/domain/messages/conversation';
import { getMessagePreview } from '@onetwo/domain/notifications/notificationText';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat';
import { useSettingsStore } from '../../store/settingsStore';
import { Avatar } from '../account/Avatar';
import { MemberName } from '../account/MemberName';
import { CountBadge } from '../common/CountBadge';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { createStyles } from '../theme/createStyles';
import { GUTTER, spacing } from '../theme/tokens';

interface ConversationRowProps {
  conversation: Conversation;
  uid: string;
}

export function ConversationRow({ conversation, uid }: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeTime } = useFormat();
  const locale = useSettingsStore((settings) => settings.locale);
  const { id, lastMessage, lastMessageAt, unreadCounts } = conversation;
  const peerId = getPeerId(id, uid);
  const unreadCount = unreadCounts[uid] ?? 0;
  const preview = getMessagePreview(lastMessage.text, locale);

  return (
    <Touchable onPress={() => router.push(`/messages/${peerId}`)} style={styles.row}>
      <Avatar userId={peerId} size={52} />
      <View style={styles.content}>
        <Row gap="sm">
          <Row gap="xs" style={styles.fill}>
            <MemberName userId={peerId} variant="subheading" />
          </Row>
          <Text variant="caption" color="textSecondary">
            {formatRelativeTime(lastMessageAt)}
          </Text>
        </Row>
        <Row gap="sm">
          <Text
            variant="bodySmall"
            color={unreadCount > 0 ? 'text' : 'textSecondary'}
            numberOfLines={2}
            style={styles.fill}
          >
            {lastMessage.senderId === uid ? t('messages.ownPreview', { preview }) : preview}
          </Text>
          {unreadCount > 0 && <CountBadge count={unreadCount} />}
        </Row>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: spacing.xxs },
  fill: { flex: 1 },
}));
