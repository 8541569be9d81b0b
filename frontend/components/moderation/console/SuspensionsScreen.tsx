import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useOperatorAction } from '../../../hooks/moderation/useOperatorAction';
import { useSuspendedMembers } from '../../../hooks/moderation/useReportQueue';
import { MemberRow } from '../../account/MemberRow';
import { Button } from '../../common/Button';
import { ListGroup } from '../../common/ListGroup';
import { QueryList } from '../../common/QueryList';
import { StaffScreen } from '../../common/StaffScreen';

function SuspendedMemberRow({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { requestAction, pendingType } = useOperatorAction({
    targetType: 'user',
    targetId: userId,
    parentId: null,
    ownerId: userId,
  });
  return (
    <ListGroup>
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
    </ListGroup>
  );
}

export function SuspensionsScreen(): ReactElement {
  const { t } = useTranslation();
  const membersQuery = useSuspendedMembers();
  return (
    <StaffScreen
      title={t('moderation.suspensions.title')}
      subtitle={t('moderation.suspensions.subtitle')}
    >
      <QueryList
        query={membersQuery}
        gap="sm"
        getKey={({ id }) => id}
        renderCard={({ id }) => <SuspendedMemberRow userId={id} />}
        onRefresh={membersQuery.refetch}
        emptyState={{
          icon: 'how-to-reg',
          title: t('moderation.suspensions.emptyTitle'),
          message: t('moderation.suspensions.emptyMessage'),
        }}
      />
    </StaffScreen>
  );
}
