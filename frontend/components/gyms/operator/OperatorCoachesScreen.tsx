import { searchGyms } from '@onetwo/domain/gyms/directory';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { usePendingCoachApplications } from '../../../hooks/gyms/useCoachApplications';
import { useGymDirectory } from '../../../hooks/gyms/useGymDirectory';
import { QueryList } from '../../common/QueryList';
import { SearchField } from '../../common/SearchField';
import { Segments } from '../../common/Segments';
import { StaffScreen } from '../../common/StaffScreen';
import { CoachApplicationCard } from './CoachApplicationCard';
import { GymCoachesCard } from './GymCoachesCard';

export function OperatorCoachesScreen(): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<'applications' | 'coaches'>('applications');
  const [searchText, setSearchText] = useState('');
  const applications = usePendingCoachApplications();
  const directory = useGymDirectory();
  const coachedGyms = directory.data?.filter((gym) => gym.coachIds.length > 0);
  const coachCount = coachedGyms && new Set(coachedGyms.flatMap((gym) => gym.coachIds)).size;

  return (
    <StaffScreen
      title={t('gyms.operator.coachesTitle')}
      subtitle={t('gyms.operator.coachesSubtitle')}
      controls={
        <>
          <Segments
            value={segment}
            onChange={setSegment}
            options={[
              {
                value: 'applications',
                label: t('gyms.operator.applications'),
                count: applications.data?.length,
              },
              { value: 'coaches', label: t('gyms.operator.coaches'), count: coachCount },
            ]}
          />
          {segment === 'coaches' && (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('gyms.directory.searchPlaceholder')}
            />
          )}
        </>
      }
    >
      {segment === 'applications' && (
        <QueryList
          query={applications}
          getKey={(application) => application.id}
          renderCard={(application) => (
            <CoachApplicationCard key={application.id} application={application} />
          )}
          emptyState={{
            icon: 'task-alt',
            title: t('gyms.operator.noApplicationsTitle'),
            message: t('gyms.operator.noApplicationsMessage'),
          }}
        />
      )}
      {segment === 'coaches' && (
        <QueryList
          query={{ ...directory, data: coachedGyms && searchGyms(coachedGyms, searchText) }}
          onRefresh={directory.refetch}
          getKey={(gym) => gym.id}
          renderCard={(gym) => <GymCoachesCard gym={gym} />}
          emptyState={{
            icon: 'badge',
            title: t('gyms.operator.noCoachesTitle'),
            message: t('gyms.operator.noCoachesMessage'),
          }}
        />
      )}
    </StaffScreen>
  );
}
