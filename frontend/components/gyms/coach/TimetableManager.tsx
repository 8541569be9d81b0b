import type { Gym } from '@onetwo/domain/gyms/gym';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useClassSlots } from '../../../hooks/gyms/useGymContent';
import { EmptyState } from '../../common/EmptyState';
import { FloatingButton } from '../../common/FloatingButton';
import { ListSkeleton } from '../../common/ListSkeleton';
import { QueryView } from '../../common/QueryView';
import { FLOATING_BUTTON_CLEARANCE, GUTTER, spacing } from '../../theme/tokens';
import { WeekAgenda } from './WeekAgenda';

export function TimetableManager({ gym }: { gym: Gym }): ReactElement {
  const { t } = useTranslation();
  const classSlots = useClassSlots(gym.id);

  return (
    <>
      <QueryView query={classSlots} skeleton={<ListSkeleton rowCount={2} variant="card" />}>
        {(slots) => (
          <ScrollView contentContainerStyle={styles.content}>
            {slots.length === 0 ? (
              <EmptyState
                icon="schedule"
                title={t('gyms.timetable.emptyTitle')}
                message={t('gyms.timetable.emptyMessage')}
              />
            ) : (
              <WeekAgenda
                slots={slots}
                onPressSlot={({ id }) => router.push(`/gyms/${gym.id}/coach/class?slotId=${id}`)}
              />
            )}
          </ScrollView>
        )}
      </QueryView>
      <FloatingButton
        showsLabel
        icon="add"
        label={t('gyms.timetable.add')}
        onPress={() => router.push(`/gyms/${gym.id}/coach/class`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.sm,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
