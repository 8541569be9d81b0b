import { getPeerId, type Conversation } from '@onetwo/domain/messages/conversation';
import { getMessagePreview } from '@onetwo/domain/notifications/notificationText';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useSettingsStore } from '../../store/settingsStore';
import { Avatar } from '../account/Avatar';
import { MemberName } from '../account/MemberName';
import { Card } from '../common/Card';
import { CountBadge } from '../common/CountBadge';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface ConversationRowProps {
  conversation: Conversation;
  uid: string;
}

export function ConversationRow({ conversation, uid }: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useTheme();
  const { formatRelativeTime } = useFormat();
  const locale = useSettingsStore((settings) => settings.locale);
  const { id, lastMessage, lastMessageAt, unreadCounts } = conversation;
  const peerId = getPeerId(id, uid);
  const unreadCount = unreadCounts[uid] ?? 0;
  const preview = getMessagePreview(lastMessage.text, locale);

  return (
    <Card
      onPress={() => router.push(`/messages/${peerId}`)}
      style={[styles.row, unreadCount > 0 && styles.unreadRow]}
    >
      <Avatar userId={peerId} size={isCompact ? 40 : 48} />
      <View style={styles.content}>
        <Row isWrapping style={styles.heading}>
          <Row gap="xs" style={styles.name}>
            <MemberName userId={peerId} variant="subheading" showsGym={!isCompact} />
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
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  unreadRow: { borderColor: colors.primary },
  content: { flex: 1, gap: spacing.xxs },
  // The time moves under a long nickname, which is never cut short for it.
  heading: { justifyContent: 'space-between', columnGap: spacing.sm },
  name: { flexShrink: 1 },
  fill: { flex: 1 },
}));
