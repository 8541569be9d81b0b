import type { Gym } from '@onetwo/domain/gyms/gym';
import { DECISION_MAX_COUNT, type Membership } from '@onetwo/domain/gyms/membership';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useMembershipDecision } from '../../../hooks/gyms/useMembershipDecision';
import { useMemberships } from '../../../hooks/gyms/useMemberships';
import { Checkbox } from '../../common/Checkbox';
import { Chip } from '../../common/Chip';
import { EmptyState } from '../../common/EmptyState';
import { List } from '../../common/List';
import { ListSkeleton } from '../../common/ListSkeleton';
import { QueryView } from '../../common/QueryView';
import { ScreenFooter } from '../../common/ScreenFooter';
import { Row } from '../../common/Stack';
import { ButtonPair } from '../ButtonPair';
import { RequestCard } from './RequestCard';

function SelectionActions({ gymId, userIds }: { gymId: string; userIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const { approve, reject } = useMembershipDecision({ gymId, userIds });
  const count = userIds.length;

  return (
    <ScreenFooter bottomInset={0}>
      <ButtonPair
        left={{
          size: 'large',
          variant: 'danger',
          label: t('gyms.coach.rejectSelected', { count }),
          ...reject,
        }}
        right={{ size: 'large', label: t('gyms.coach.approveSelected', { count }), ...approve }}
      />
    </ScreenFooter>
  );
}

export function RequestQueue({ gym }: { gym: Gym }): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'pending' | 'rejected'>('pending');
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const requests = useMemberships(gym.id, status);

  const userIds = (requests.data ?? []).map(({ userId }) => userId);
  const canSelect = status === 'pending' && userIds.length > 1;
  // A request that was decided or cancelled meanwhile leaves the selection.
  const selectedIds = canSelect ? userIds.filter((userId) => checkedIds.includes(userId)) : [];
  const selectableIds = userIds.slice(0, DECISION_MAX_COUNT);

  function renderRequest({ item }: { item: Membership }): ReactElement {
    const isSelected = selectedIds.includes(item.userId);
    const onToggle = (): void =>
      setCheckedIds(
        isSelected ? selectedIds.filter((id) => id !== item.userId) : [...selectedIds, item.userId],
      );
    // The key keeps a recycled cell from showing another request's pending decision.
    return (
      <RequestCard
        key={item.userId}
        membership={item}
        selection={canSelect ? { isSelected, onToggle } : undefined}
      />
    );
  }

  return (
    <>
      <List
        hasGutter
        gap="md"
        data={requests.data}
        keyExtractor={({ userId }) => userId}
        renderItem={renderRequest}
        ListHeaderComponent={
          <Row justify="space-between" isWrapping>
            <Row gap="sm">
              {(['pending', 'rejected'] as const).map((option) => (
                <Chip
                  key={option}
                  size="small"
                  label={t(`gyms.coach.queues.${option}.label`)}
                  isSelected={status === option}
                  onPress={() => setStatus(option)}
                />
              ))}
            </Row>
            {canSelect && (
              <Checkbox
                label={t('gyms.coach.selectAll')}
                isChecked={selectedIds.length >= selectableIds.length}
                onChange={(isChecked) => setCheckedIds(isChecked ? selectableIds : [])}
              />
            )}
          </Row>
        }
        ListEmptyComponent={
          <QueryView
            query={requests}
            skeleton={<ListSkeleton rowCount={3} variant="card" hasGutter={false} />}
          >
            {() => (
              <EmptyState
                icon="how-to-reg"
                title={t(`gyms.coach.queues.${status}.emptyTitle`)}
                message={t(`gyms.coach.queues.${status}.emptyMessage`)}
              />
            )}
          </QueryView>
        }
      />
      {selectedIds.length > 0 && <SelectionActions gymId={gym.id} userIds={selectedIds} />}
    </>
  );
}
