import { isPost, type FeedFilter, type FeedItem } from '@onetwo/domain/community/feed';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { refreshPostLists } from '../../hooks/community/postCache';
import { useFeed } from '../../hooks/community/useFeed';
import { useRegionName } from '../../hooks/region/useRegionName';
import { EmptyState } from '../common/EmptyState';
import { List } from '../common/List';
import { QueryView } from '../common/QueryView';
import { EntryCard } from '../training/EntryCard';
import { openCompose } from './openCompose';
import { PostListSkeleton } from './PostListSkeleton';
import { PostRow } from './PostRow';

function EmptyFeed({ filter }: { filter: FeedFilter }): ReactElement {
  const { t } = useTranslation();
  const region = useRegionName(filter.regionCode);
  if (filter.followeeIds !== null) {
    const hasFollows = filter.followeeIds.length > 0;
    return (
      <EmptyState
        icon="people"
        title={t(hasFollows ? 'community.feed.emptyTitle' : 'community.feed.noFollowsTitle')}
        message={t(
          hasFollows ? 'community.feed.emptyFollowingMessage' : 'community.feed.noFollowsMessage',
        )}
        action={{
          label: t('community.feed.findMembers'),
          onPress: () => router.push({ pathname: '/search', params: { scope: 'members' } }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="forum"
      title={t('community.feed.emptyTitle')}
      message={
        region
          ? t('community.feed.emptyRegionMessage', { region })
          : t('community.feed.emptyMessage')
      }
      action={{ label: t('community.feed.compose'), onPress: openCompose }}
    />
  );
}

function renderFeedItem({ item }: { item: FeedItem }): ReactElement {
  return isPost(item) ? <PostRow post={item} /> : <EntryCard entry={item} showsAuthor />;
}

export function FeedList({ filter }: { filter: FeedFilter }): ReactElement {
  const queryClient = useQueryClient();
  const { items, query } = useFeed(filter);
  return (
    <QueryView query={query} skeleton={<PostListSkeleton />}>
      {() => (
        <List
          data={items}
          renderItem={renderFeedItem}
          keyExtractor={({ id }) => id}
          getItemType={(item) => (isPost(item) ? 'post' : 'entry')}
          paging={query}
          onRefresh={() => refreshPostLists(queryClient)}
          hasGutter
          gap="sm"
          hasFloatingButton
          ListEmptyComponent={<EmptyFeed filter={filter} />}
        />
      )}
    </QueryView>
  );
}
