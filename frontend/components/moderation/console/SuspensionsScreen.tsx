import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOperatorAction } from '../../../hooks/moderation/useOperatorAction';
import { useSuspendedMembers } from '../../../hooks/moderation/useReportQueue';
import { MemberRow } from '../../account/MemberRow';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { List } from '../../common/List';
import { ListSkeleton } from '../../common/ListSkeleton';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { StaffHeader } from '../../common/StaffHeader';

function SuspendedMemberRow({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { requestAction, pendingType } = useOperatorAction({
    targetType: 'user',
    targetId: userId,
    parentId: null,
    ownerId: userId,
  });
  return (
    <MemberRow
      userId={userId}
      trailing={
        <Button
          variant="tonal"
          size="small"
          label={t('moderation.actions.reinstate.label')}
          isLoading={pendingType !== null}
          onPress={() => requestAction('reinstate')}
        />
      }
    />
  );
}

export function SuspensionsScreen(): ReactElement {
  const { t } = useTranslation();
  const membersQuery = useSuspendedMembers();
  return (
    <Screen
      header={
        <StaffHeader
          title={t('moderation.suspensions.title')}
          subtitle={t('moderation.suspensions.subtitle')}
        />
      }
    >
      <QueryView query={membersQuery} skeleton={<ListSkeleton rowCount={4} variant="row" />}>
        {(members) => (
          <List
            hasGutter
            data={members}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <SuspendedMemberRow userId={item.id} />}
            onRefresh={membersQuery.refetch}
            ListEmptyComponent={
              <EmptyState
                icon="how-to-reg"
                title={t('moderation.suspensions.emptyTitle')}
                message={t('moderation.suspensions.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
