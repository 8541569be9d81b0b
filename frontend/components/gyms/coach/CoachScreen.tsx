import type { Gym } from '@onetwo/domain/gyms/gym';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useClassSlots } from '../../../hooks/gyms/useGymContent';
import { useMemberships } from '../../../hooks/gyms/useMemberships';
import { Chip } from '../../common/Chip';
import { ChipRow } from '../../common/ChipRow';
import { Segments } from '../../common/Segments';
import { Row } from '../../common/Stack';
import { StaffScreen } from '../../common/StaffScreen';
import { StatTile } from '../../common/StatTile';
import { GUTTER } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { MemberList } from './MemberList';
import { NoticeManager } from './NoticeManager';
import { RequestQueue } from './RequestQueue';
import { TimetableManager } from './TimetableManager';

const PANELS = {
  requests: RequestQueue,
  members: MemberList,
  notices: NoticeManager,
  timetable: TimetableManager,
};

export function CoachScreen({ gym }: { gym: Gym }): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const [chosenSegment, setSegment] = useState<keyof typeof PANELS>();
  const pendingCount = useMemberships(gym.id, 'pending').data?.length;
  const classCount = useClassSlots(gym.id).data?.length;
  // Chosen once, so that deciding the last request does not switch the segment.
  if (chosenSegment === undefined && pendingCount !== undefined) {
    setSegment(pendingCount > 0 ? 'requests' : 'members');
  }
  const segment = chosenSegment ?? 'requests';
  const Panel = PANELS[segment];
  const options = [
    { value: 'requests', label: t('gyms.coach.requests'), count: pendingCount || undefined },
    { value: 'members', label: t('gyms.coach.members') },
    { value: 'notices', label: t('gyms.notices.title') },
    { value: 'timetable', label: t('gyms.timetable.title') },
  ] as const;

  // Large text on a narrow screen would cut four segments short and leave no room under the tiles.
  const compactControls = (
    <ChipRow style={{ marginHorizontal: -GUTTER }}>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === segment}
          onPress={() => setSegment(value)}
        />
      ))}
    </ChipRow>
  );

  return (
    <StaffScreen
      title={t('gyms.coach.title')}
      subtitle={gym.name}
      controls={
        isCompact ? (
          compactControls
        ) : (
          <>
            <Row gap="sm">
              <StatTile
                icon="hourglass-top"
                tone="warning"
                label={t('gyms.roles.pending')}
                value={pendingCount ?? '–'}
              />
              <StatTile
                icon="groups"
                tone="primary"
                label={t('gyms.detail.members')}
                value={gym.memberCount}
              />
              <StatTile
                icon="schedule"
                tone="info"
                label={t('gyms.coach.weeklyClasses')}
                value={classCount ?? '–'}
              />
            </Row>
            <Segments value={segment} onChange={setSegment} options={options} />
          </>
        )
      }
    >
      <Panel gym={gym} />
    </StaffScreen>
  );
}
