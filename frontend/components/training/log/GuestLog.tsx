import { BUILT_IN_ROUTINES } from '@onetwo/domain/training/routine';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { GuestBanner } from '../../account/GuestBanner';
import { SectionHeader } from '../../common/SectionHeader';
import { RoutineCard } from '../routines/RoutineCard';
import { DraftNotices } from './DraftNotices';

const PREVIEW_COUNT = 2;

/** A guest has no log, but can run the timer. */
export function GuestLog(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <DraftNotices />
      <GuestBanner title={t('training.guest.title')} message={t('training.guest.message')} />
      <SectionHeader title={t('timer.routines.builtIn')} />
      {BUILT_IN_ROUTINES.slice(0, PREVIEW_COUNT).map(({ id, items }) => (
        <RoutineCard key={id} name={t(`timer.routines.names.${id}`)} items={items} />
      ))}
    </>
  );
}
