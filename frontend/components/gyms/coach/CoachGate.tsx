import type { Gym } from '@onetwo/domain/gyms/gym';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useUid } from '../../../hooks/account/useSession';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { BackHeader } from '../../common/BackHeader';
import { EmptyState } from '../../common/EmptyState';
import { Screen } from '../../common/Screen';
import { GymGate } from '../GymGate';

/** Renders `children` only for a coach of the route's gym. The server checks each change again. */
export function CoachGate({ children }: { children: (gym: Gym) => ReactNode }): ReactElement {
  const { t } = useTranslation();
  const uid = useUid();

  return (
    <GymGate>
      {(gym) =>
        uid !== null && gym.coachIds.includes(uid) ? (
          children(gym)
        ) : (
          <Screen header={<BackHeader title={t('gyms.coach.title')} />}>
            <EmptyState
              icon="lock-outline"
              title={t('gyms.coach.forbiddenTitle')}
              message={t('gyms.coach.forbiddenMessage')}
              action={{
                label: t('gyms.coach.viewGym'),
                onPress: () => router.dismissTo(`/gyms/${gym.id}`),
              }}
            />
          </Screen>
        )
      }
    </GymGate>
  );
}
