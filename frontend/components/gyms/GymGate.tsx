import type { Gym } from '@onetwo/domain/gyms/gym';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useLiveGym } from '../../hooks/gyms/useLiveGym';
import { QueryGate } from '../common/QueryGate';
import { RouteIdGate } from '../common/RouteIdGate';

interface GymGateProps {
  children: (gym: Gym) => ReactNode;
}

function LiveGym({ gymId, children }: GymGateProps & { gymId: string }): ReactElement {
  const { t } = useTranslation();
  const { query, gym } = useLiveGym(gymId);
  return (
    <QueryGate
      title={t('gyms.detail.title')}
      query={{ ...query, data: gym }}
      notFoundMessage={t('gyms.detail.notFound')}
    >
      {children}
    </QueryGate>
  );
}

/** Loads the gym that the route's `gymId` names, and renders a screen for each other outcome. */
export function GymGate({ children }: GymGateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteIdGate parameterName="gymId" title={t('gyms.detail.title')}>
      {(gymId) => <LiveGym gymId={gymId}>{children}</LiveGym>}
    </RouteIdGate>
  );
}
