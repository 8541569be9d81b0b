import type { Gym } from '@onetwo/domain/gyms/gym';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUid } from '../../../hooks/account/useSession';
import { BackHeader } from '../../common/BackHeader';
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
      header={<BackHeader title={t('gyms.title')} />}
      footer={<GymActions gym={gym} isCoach={isCoach} />}
    >
      <GymSummary gym={gym} />
      {!isCoach && <MembershipStatus gym={gym} />}
      <NoticeSection gymId={gym.id} />
      <TimetableSection gymId={gym.id} />
      <PeopleSection gym={gym} />
      {!isCoach && <CoachClaim gymId={gym.id} />}
      {!isCoach && <LeaveGymButton gym={gym} />}
    </Screen>
  );
}
