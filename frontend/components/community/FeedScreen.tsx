import type { FeedFilter } from '@onetwo/domain/community/feed';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useUid } from '../../hooks/account/useSession';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useFollowingIds } from '../../hooks/profile/useFollowingIds';
import { useFeedStore } from '../../store/feedStore';
import { useSettingsStore } from '../../store/settingsStore';
import { FloatingButton } from '../common/FloatingButton';
import { IconButton } from '../common/IconButton';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { TabHeader } from '../common/TabHeader';
import { Wordmark } from '../common/Wordmark';
import { MessagesButton } from '../messages/MessagesButton';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { FeedFilters } from './FeedFilters';
import { FeedList } from './FeedList';
import { openCompose } from './openCompose';
import { PostListSkeleton } from './PostListSkeleton';

function FollowingFeedList({ filter }: { filter: FeedFilter }): ReactElement {
  return (
    <QueryView query={useFollowingIds()} skeleton={<PostListSkeleton />}>
      {(followeeIds) => <FeedList filter={{ ...filter, followeeIds }} />}
    </QueryView>
  );
}

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const isMember = useUid() !== null;
  const { board, sort, isRegionOnly, isFollowingOnly } = useFeedStore();
  const ownRegionCode = useSettingsStore(({ regionCode }) => regionCode);
  const regionCode = isRegionOnly ? ownRegionCode : null;
  const isFollowing = isFollowingOnly && isMember;
  const filter = { board, sort, regionCode, followeeIds: null };
  // A new list starts at its top.
  const listKey = [board, sort, regionCode].join('/');

  const header = (
    <TabHeader title={<Wordmark height={26} />}>
      <IconButton
        icon="search"
        label={t('common.actions.search')}
        onPress={() => router.push('/search')}
      />
      <MessagesButton />
      <NotificationsButton />
    </TabHeader>
  );
  return (
    <Screen isTab header={header}>
      <FeedFilters board={board} sort={sort} regionCode={regionCode} isFollowing={isFollowing} />
      {isFollowing ? (
        <FollowingFeedList key={listKey} filter={filter} />
      ) : (
        <FeedList key={listKey} filter={filter} />
      )}
      <FloatingButton icon="edit" label={t('community.feed.compose')} onPress={openCompose} />
    </Screen>
  );
}
