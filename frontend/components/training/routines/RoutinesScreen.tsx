import { BUILT_IN_ROUTINES } from '@onetwo/domain/training/routine';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useDeleteRoutine, useRoutines } from '../../../hooks/training/useRoutines';
import type { OwnRoutine } from '../../../services/training/routines';
import { confirmDeletion, type SheetAction } from '../../../store/dialogStore';
import { requireSignIn } from '../../../store/signInPromptStore';
import { BackHeader } from '../../common/BackHeader';
import { IconButton } from '../../common/IconButton';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { ListSkeleton } from '../../common/ListSkeleton';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { SectionHeader } from '../../common/SectionHeader';
import { FailedSyncNotice } from '../FailedSyncNotice';
import { BackgroundBellNotices } from './BackgroundBellNotices';
import { RoutineCard } from './RoutineCard';

function openBuilder(params: { routineId?: string; copyOf?: string }): void {
  requireSignIn(() => router.push({ pathname: '/routines/edit', params }));
}

export function RoutinesScreen(): ReactElement {
  const { t } = useTranslation();
  const routines = useRoutines();
  const deleteRoutine = useDeleteRoutine();

  async function handleDelete({ id, name }: OwnRoutine): Promise<void> {
    const isConfirmed = await confirmDeletion(
      t('timer.routines.deleteTitle', { name }),
      t('timer.routines.deleteMessage'),
    );
    if (isConfirmed) deleteRoutine.mutate(id);
  }

  function createCopyAction(copyOf: string): SheetAction {
    return {
      label: t('timer.routines.duplicate'),
      icon: 'content-copy',
      onPress: () => openBuilder({ copyOf }),
    };
  }

  function renderOwnRoutine(routine: OwnRoutine): ReactElement {
    const actions: SheetAction[] = [
      {
        label: t('common.actions.edit'),
        icon: 'edit',
        onPress: () => openBuilder({ routineId: routine.id }),
      },
      createCopyAction(routine.id),
      {
        label: t('common.actions.delete'),
        icon: 'delete-outline',
        isDestructive: true,
        onPress: () => void handleDelete(routine),
      },
    ];
    return (
      <RoutineCard
        key={routine.id}
        name={routine.name}
        items={routine.items}
        syncStatus={routine.syncStatus}
        actions={actions}
      />
    );
  }

  return (
    <Screen
      isScrollable
      header={
        <BackHeader title={t('timer.routines.title')}>
          <IconButton
            icon="add"
            label={t('timer.routines.create')}
            onPress={() => openBuilder({})}
          />
        </BackHeader>
      }
    >
      {routines.data?.some(({ syncStatus }) => syncStatus === 'failed') && (
        <FailedSyncNotice message={t('timer.routines.failedMessage')} />
      )}
      <SectionHeader title={t('timer.routines.own')} />
      <QueryView
        query={routines}
        skeleton={<ListSkeleton rowCount={1} variant="card" hasGutter={false} />}
      >
        {(ownRoutines) =>
          ownRoutines.length > 0 ? (
            ownRoutines.map(renderOwnRoutine)
          ) : (
            <ListGroup>
              <ListRow
                icon="add"
                tone="primary"
                title={t('timer.routines.create')}
                subtitle={t('timer.routines.emptyHint')}
                onPress={() => openBuilder({})}
              />
            </ListGroup>
          )
        }
      </QueryView>
      <SectionHeader title={t('timer.routines.builtIn')} />
      {BUILT_IN_ROUTINES.map(({ id, items }) => (
        <RoutineCard
          key={id}
          name={t(`timer.routines.names.${id}`)}
          items={items}
          actions={[createCopyAction(id)]}
        />
      ))}
      <BackgroundBellNotices />
    </Screen>
  );
}
