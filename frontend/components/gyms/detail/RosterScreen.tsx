import type { Gym } from '@onetwo/domain/gyms/gym';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useRoster } from '../../../hooks/gyms/useRoster';
import { BackHeader } from '../../common/BackHeader';
import { EmptyState } from '../../common/EmptyState';
import { List } from '../../common/List';
import { ListSkeleton } from '../../common/ListSkeleton';
import { MemberGate } from '../../common/MemberGate';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { FollowButton } from '../../profile/FollowButton';
import { RosterRow } from './RosterRow';

export function RosterScreen({ gym }: { gym: Gym }): ReactElement {
  const { t } = useTranslation();
  const { query, userIds } = useRoster(gym);
  const title = t('gyms.detail.members');

  return (
    <MemberGate title={title}>
      {() => (
        <Screen header={<BackHeader title={title} subtitle={gym.name} />}>
          <QueryView query={query} skeleton={<ListSkeleton rowCount={8} variant="row" />}>
            {() => (
              <List
                hasGutter
                data={userIds}
                keyExtractor={(userId) => userId}
                renderItem={({ item }) => (
                  <RosterRow userId={item} trailing={<FollowButton userId={item} />} />
                )}
                ListEmptyComponent={
                  <EmptyState icon="groups" title={title} message={t('gyms.detail.noMembers')} />
                }
              />
            )}
          </QueryView>
        </Screen>
      )}
    </MemberGate>
  );
}
