import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUid } from '../../hooks/account/useSession';
import { useTranslation } from '../../hooks/common/useTranslation';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useOpenNotification,
  useUnreadNotificationCount,
} from '../../hooks/notifications/useNotifications';
import { BackHeader } from '../common/BackHeader';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { GuestState } from '../common/GuestState';
import { List } from '../common/List';
import { ListSkeleton } from '../common/ListSkeleton';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { GUTTER, spacing } from '../theme/tokens';
import { NotificationRow } from './NotificationRow';
import { PermissionNotice } from './PermissionNotice';

function NotificationList({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation();
  const { query, notifications, loadMore } = useNotifications(uid);
  const openNotification = useOpenNotification(uid);
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={8} variant="row" />}>
      {() => (
        <List
          data={notifications}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <NotificationRow notification={item} onPress={openNotification} />
          )}
          onEndReached={loadMore}
          ListHeaderComponent={
            <View style={styles.notice}>
              <PermissionNotice />
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              icon="notifications-none"
              title={t('notifications.empty.title')}
              message={t('notifications.empty.message')}
              action={{
                label: t('notifications.empty.action'),
                onPress: () => router.dismissTo('/'),
              }}
            />
          }
        />
      )}
    </QueryView>
  );
}

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const uid = useUid();
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useMarkAllNotificationsRead();
  const hasUnread = uid !== null && unreadCount > 0;

  return (
    <Screen
      header={
        <BackHeader
          title={t('notifications.title')}
          subtitle={hasUnread ? t('notifications.unreadCount', { count: unreadCount }) : undefined}
        >
          {hasUnread && (
            <Button
              label={t('notifications.markAllRead')}
              variant="ghost"
              size="small"
              isLoading={markAllRead.isPending}
              onPress={() => markAllRead.mutate(uid)}
            />
          )}
        </BackHeader>
      }
    >
      {uid === null ? (
        <GuestState
          icon="notifications-none"
          title={t('notifications.guest.title')}
          message={t('notifications.guest.message')}
        />
      ) : (
        <NotificationList key={uid} uid={uid} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
});
