import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { usePostSearch } from '../../hooks/community/usePostSearch';
import { useMemberSearch } from '../../hooks/profile/useMemberSearch';
import { MemberRow } from '../account/MemberRow';
import { EmptyState } from '../common/EmptyState';
import { List } from '../common/List';
import { ListSkeleton } from '../common/ListSkeleton';
import { QueryView } from '../common/QueryView';
import { FollowButton } from '../profile/FollowButton';
import { PostListSkeleton } from './PostListSkeleton';
import { PostRow } from './PostRow';

interface ResultsProps {
  searchText: string;
}

function NoResults(props: ResultsProps & { onSearchOlder?: () => void }): ReactElement {
  const { searchText, onSearchOlder } = props;
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-off"
      title={t('community.search.noResultsTitle')}
      message={t('community.search.noResultsMessage', { text: searchText })}
      action={onSearchOlder && { label: t('community.search.searchOlder'), onPress: onSearchOlder }}
    />
  );
}

export function PostResults({ searchText }: ResultsProps): ReactElement {
  const { items, query } = usePostSearch(searchText);
  const searchOlder = query.hasNextPage ? () => void query.fetchNextPage() : undefined;
  return (
    <QueryView query={query} skeleton={<PostListSkeleton />}>
      {() => (
        <List
          key={searchText}
          data={items}
          renderItem={({ item }) => <PostRow post={item} />}
          keyExtractor={({ id }) => id}
          paging={items.length > 0 ? query : undefined}
          hasGutter
          gap="sm"
          ListEmptyComponent={<NoResults searchText={searchText} onSearchOlder={searchOlder} />}
        />
      )}
    </QueryView>
  );
}

export function MemberResults({ searchText }: ResultsProps): ReactElement {
  const query = useMemberSearch(searchText.replace(/^@/, '') || searchText);
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={6} variant="row" />}>
      {(members) => (
        <List
          data={members}
          renderItem={({ item }) => (
            <MemberRow
              userId={item.id}
              subtitle={item.bio}
              trailing={<FollowButton userId={item.id} />}
            />
          )}
          keyExtractor={({ id }) => id}
          hasGutter
          ListEmptyComponent={<NoResults searchText={searchText} />}
        />
      )}
    </QueryView>
  );
}
