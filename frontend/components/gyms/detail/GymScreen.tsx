import type { Gym } from '@onetwo/domain/gyms/gym';
import type { ReactElement } from 'react';
import { useUid } from '../../../hooks/account/useSession';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { BackHeader } from '../../common/BackHeader';
import { EmptyState } from '../../common/EmptyState';
import { Screen } from '../../common/Screen';
import { CoachClaim } from './CoachClaim';
import { GymActions } from './GymActions';
import { GymSummary } from './GymSummary';
import { LeaveGymButton } from './LeaveGymButton';
import { MembershipStatus } from './MembershipStatus';
import { NoticeSection } from './NoticeSection';
import { PeopleSection } from './PeopleSection';
import { TimetableSection } from './TimetableSection';

export function GymScreen({ gym }: { gym: Gym }): ReactElement {
  const { t } = useTranslation();
  const uid = useUid();
  const isCoach = uid !== null && gym.coachIds.includes(uid);

  return (
    <Screen
      isScrollable
      header={<BackHeader title={t('gyms.detail.title')} />}
      footer={<GymActions gym={gym} isCoach={isCoach} />}
    >
      <GymSummary gym={gym} />
      {!isCoach && <MembershipStatus gym={gym} />}
      <NoticeSection gym={gym} />
      <TimetableSection gym={gym} />
      {gym.coachIds.length + gym.memberCount > 0 ? (
        <PeopleSection gym={gym} />
      ) : (
        <EmptyState
          icon="sports-mma"
          title={t('gyms.detail.unclaimedTitle')}
          message={t('gyms.detail.unclaimedMessage')}
        />
      )}
      {!isCoach && <CoachClaim gymId={gym.id} />}
      {!isCoach && <LeaveGymButton gym={gym} />}
    </Screen>
  );
}
