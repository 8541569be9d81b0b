import { BUILT_IN_ROUTINES, type Routine } from '@onetwo/domain/training/routine';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useUid } from '../../../hooks/account/useSession';
import { useServices } from '../../../hooks/common/useServices';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useRoutines } from '../../../hooks/training/useRoutines';
import { createDocumentId } from '../../../services/common/documents';
import { BackHeader } from '../../common/BackHeader';
import { GuestState } from '../../common/GuestState';
import { ListSkeleton } from '../../common/ListSkeleton';
import { NotFoundState } from '../../common/NotFoundState';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { RoutineForm } from './RoutineForm';

/** Edits the routine `routineId`, or builds a new one, which starts as a copy of `copyOf`. */
export function RoutineBuilderScreen(): ReactElement {
  const { t } = useTranslation();
  const { firestore } = useServices();
  const isGuest = useUid() === null;
  const { routineId, copyOf } = useLocalSearchParams<{ routineId?: string; copyOf?: string }>();
  const routines = useRoutines();
  const [newIdentity] = useState(() => ({
    id: createDocumentId(firestore),
    createdAt: Date.now(),
  }));

  function findInitialValues(ownRoutines: Routine[]): Routine | undefined {
    if (routineId) return ownRoutines.find(({ id }) => id === routineId);
    const builtInRoutines = BUILT_IN_ROUTINES.map(({ id, items }) => ({
      id,
      items,
      name: t(`timer.routines.names.${id}`),
    }));
    const source = [...ownRoutines, ...builtInRoutines].find(({ id }) => id === copyOf);
    return { ...newIdentity, name: source?.name ?? '', items: source?.items ?? [] };
  }

  const title = t(routineId ? 'timer.builder.editTitle' : 'timer.routines.create');
  const initialValues = routines.data && findInitialValues(routines.data);
  if (initialValues && !isGuest) return <RoutineForm title={title} initialValues={initialValues} />;
  return (
    <Screen header={<BackHeader title={title} isClose />}>
      <QueryView query={routines} skeleton={<ListSkeleton rowCount={2} variant="card" />}>
        {() =>
          isGuest ? (
            <GuestState icon="timer" title={title} message={t('timer.routines.emptyHint')} />
          ) : (
            <NotFoundState />
          )
        }
      </QueryView>
    </Screen>
  );
}
