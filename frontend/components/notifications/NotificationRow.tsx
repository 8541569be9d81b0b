import type { Notification } from '@onetwo/domain/notifications/notification';
import { getNotificationSentence } from '@onetwo/domain/notifications/notificationText';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useProfile } from '../../hooks/account/useProfile';
import { useFormat } from '../../hooks/common/useFormat';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useSettingsStore } from '../../store/settingsStore';
import { Avatar } from '../account/Avatar';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { createStyles } from '../theme/createStyles';
import { GUTTER, radius, spacing } from '../theme/tokens';
import { NOTIFICATION_STYLES } from './notificationStyles';

const LEADING_SIZE = 44;

interface NotificationRowProps {
  notification: Notification;
  onPress: (notification: Notification) => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { type, actorId, subject, read, createdAt } = notification;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeTime } = useFormat();
  const locale = useSettingsStore((settings) => settings.locale);
  const { data: actorProfile } = useProfile(actorId);
  const { actor, predicate } = getNotificationSentence(
    type,
    locale,
    actorProfile?.nickname ?? null,
  );
  const { icon, tone } = NOTIFICATION_STYLES[type];

  return (
    <Touchable
      onPress={() => onPress(notification)}
      style={[styles.row, !read && styles.unreadRow]}
    >
      {actorId === null ? (
        <IconTile icon={icon} tone={tone} size={LEADING_SIZE} />
      ) : (
        <View>
          <Avatar userId={actorId} size={LEADING_SIZE} />
          <View style={styles.typeMark}>
            <Icon name={icon} size={12} color="primaryText" />
          </View>
        </View>
      )}
      <View style={styles.content}>
        <Text variant="bodySmall">
          <Text variant="bodySmall" isBold>
            {actor}
          </Text>
          {predicate}
        </Text>
        {subject !== '' && (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {subject}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {formatRelativeTime(createdAt)}
        </Text>
      </View>
      {!read && <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
  },
  unreadRow: { backgroundColor: colors.primaryTint },
  typeMark: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flex: 1, gap: spacing.xxs },
  unreadDot: {
    width: 8,
    height: 8,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryText,
  },
}));
