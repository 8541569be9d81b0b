import type { Profile } from '@onetwo/domain/account/profile';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useFormat } from '../../hooks/common/useFormat';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useGym } from '../../hooks/gyms/useGym';
import { useTournamentMode } from '../../hooks/profile/useTournamentMode';
import { Deferred } from '../common/Deferred';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SwitchRow } from '../common/SwitchRow';
import { TournamentModeSheet } from './TournamentModeSheet';

function CoachToolsRow({ gymId }: { gymId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: gym } = useGym(gymId);
  return (
    <ListRow
      icon="sports"
      tone="info"
      title={t('profile.coachTools')}
      subtitle={gym?.name}
      onPress={() => router.push(`/gyms/${gymId}/coach`)}
    />
  );
}

/** What only the owner sees of a profile: tournament mode, and the tools of their roles. */
export function OwnerTools({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { endDate } = useTournamentMode();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {profile.suspended && (
        <Notice tone="danger" icon="block" message={t('common.errors.suspended')} />
      )}
      <ListGroup>
        {profile.roles.includes('operator') && (
          <ListRow
            icon="shield"
            tone="info"
            title={t('profile.operatorConsole')}
            subtitle={t('profile.operatorConsoleHint')}
            onPress={() => router.push('/operator')}
          />
        )}
        {profile.coachedGymIds.map((gymId) => (
          <CoachToolsRow key={gymId} gymId={gymId} />
        ))}
        <SwitchRow
          icon="visibility-off"
          title={t('profile.tournamentMode.title')}
          subtitle={
            endDate
              ? t('profile.tournamentMode.until', { date: formatDate(endDate) })
              : t('profile.tournamentMode.hint')
          }
          value={endDate !== null}
          onChange={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <Deferred>
        <TournamentModeSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
      </Deferred>
    </>
  );
}
