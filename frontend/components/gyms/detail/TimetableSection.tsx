import type { Gym } from '@onetwo/domain/gyms/gym';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useClassSlots } from '../../../hooks/gyms/useGymContent';
import { ListSkeleton } from '../../common/ListSkeleton';
import { QueryView } from '../../common/QueryView';
import { WeekTimetable } from '../WeekTimetable';
import { Section, SectionMessage } from './Section';

export function TimetableSection({ gym }: { gym: Gym }): ReactElement | null {
  const { t } = useTranslation();
  const classSlots = useClassSlots(gym.id);
  if (gym.coachIds.length === 0 && !classSlots.data?.length) return null;

  return (
    <Section title={t('gyms.timetable.title')}>
      <QueryView
        query={classSlots}
        skeleton={<ListSkeleton rowCount={1} variant="card" hasGutter={false} />}
      >
        {(slots) =>
          slots.length === 0 ? (
            <SectionMessage icon="schedule" message={t('gyms.timetable.emptyTitle')} />
          ) : (
            <WeekTimetable slots={slots} />
          )
        }
      </QueryView>
    </Section>
  );
}
