import type { Gym } from '@onetwo/domain/gyms/gym';
import type { Membership } from '@onetwo/domain/gyms/membership';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useMemberFilter } from '../../../hooks/gyms/useMemberFilter';
import { useMemberships } from '../../../hooks/gyms/useMemberships';
import { getErrorMessage } from '../../../lib/errors';
import { Chip } from '../../common/Chip';
import { EmptyState } from '../../common/EmptyState';
import { List } from '../../common/List';
import { ListSkeleton } from '../../common/ListSkeleton';
import { Notice } from '../../common/Notice';
import { QueryView } from '../../common/QueryView';
import { SearchField } from '../../common/SearchField';
import { Column, Row } from '../../common/Stack';
import { spacing } from '../../theme/tokens';
import { MemberCard } from './MemberCard';

function FilteredMemberList({ members }: { members: Membership[] }): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isAwaitingOnly, setIsAwaitingOnly] = useState(false);
  const { matches, isLoading, error, retry } = useMemberFilter(members, {
    searchText,
    isAwaitingOnly,
  });
  const emptyKey = searchText.trim() === '' ? 'noneAwaiting' : 'noMatch';

  const header = (
    <Column gap="sm" style={styles.header}>
      <Row isWrapping style={styles.filters}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('gyms.coach.searchPlaceholder')}
          style={styles.search}
        />
        <Chip
          size="small"
          label={t('gyms.coach.awaitsFeedback')}
          isSelected={isAwaitingOnly}
          onPress={() => setIsAwaitingOnly(!isAwaitingOnly)}
        />
      </Row>
      {error && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: t('common.actions.retry'), onPress: retry }}
        />
      )}
    </Column>
  );
  const emptyState = isLoading ? (
    <ListSkeleton rowCount={3} variant="row" hasGutter={false} />
  ) : (
    <EmptyState
      icon={emptyKey === 'noMatch' ? 'search-off' : 'done-all'}
      title={t(`gyms.coach.${emptyKey}.title`)}
      message={t(`gyms.coach.${emptyKey}.message`)}
    />
  );

  return (
    <List
      hasGutter
      hasSearchHeader
      gap="sm"
      data={matches}
      keyExtractor={({ userId }) => userId}
      renderItem={({ item }) => <MemberCard membership={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={error ? null : emptyState}
    />
  );
}

/** Includes blocked members: a block must not make a member impossible to remove. */
export function MemberList({ gym }: { gym: Gym }): ReactElement {
  const { t } = useTranslation();
  const memberships = useMemberships(gym.id, 'verified');
  const members = (memberships.data ?? []).filter(({ userId }) => !gym.coachIds.includes(userId));
  return (
    <QueryView query={memberships} skeleton={<ListSkeleton rowCount={3} variant="card" />}>
      {() =>
        members.length > 0 ? (
          <FilteredMemberList members={members} />
        ) : (
          <EmptyState
            icon="groups"
            title={t('gyms.coach.noMembersTitle')}
            message={t('gyms.coach.noMembersMessage')}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
  filters: { columnGap: spacing.sm },
  search: { flexGrow: 1, flexBasis: 180 },
});
