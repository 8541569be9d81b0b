import { searchGyms } from '@onetwo/domain/gyms/directory';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useGymDirectory } from '../../../hooks/gyms/useGymDirectory';
import { usePendingGymRequests } from '../../../hooks/gyms/useGymRequests';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { QueryList } from '../../common/QueryList';
import { SearchField } from '../../common/SearchField';
import { Segments } from '../../common/Segments';
import { StaffScreen } from '../../common/StaffScreen';
import { GymCard } from '../GymCard';
import { GymRequestCard } from './GymRequestCard';

export function OperatorGymsScreen(): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<'requests' | 'gyms'>('requests');
  const [searchText, setSearchText] = useState('');
  const requests = usePendingGymRequests();
  const directory = useGymDirectory();
  const addAction = {
    label: t('gyms.operator.addGym'),
    onPress: () => router.push('/operator/gyms/new'),
  };

  return (
    <StaffScreen
      title={t('gyms.operator.gymsTitle')}
      subtitle={t('gyms.operator.gymsSubtitle')}
      headerActions={<IconButton icon="add" color="onBand" {...addAction} />}
      controls={
        <>
          <Segments
            value={segment}
            onChange={setSegment}
            options={[
              {
                value: 'requests',
                label: t('gyms.operator.requests'),
                count: requests.data?.length,
              },
              { value: 'gyms', label: t('gyms.directory.allGyms'), count: directory.data?.length },
            ]}
          />
          {segment === 'gyms' && (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('gyms.directory.searchPlaceholder')}
            />
          )}
        </>
      }
    >
      {segment === 'requests' && (
        <QueryList
          query={requests}
          getKey={(request) => request.id}
          renderCard={(request) => <GymRequestCard key={request.id} request={request} />}
          emptyState={{
            icon: 'task-alt',
            title: t('gyms.operator.noRequestsTitle'),
            message: t('gyms.operator.noRequestsMessage'),
          }}
        />
      )}
      {segment === 'gyms' && (
        <QueryList
          query={{ ...directory, data: directory.data && searchGyms(directory.data, searchText) }}
          onRefresh={directory.refetch}
          gap="sm"
          getKey={(gym) => gym.id}
          renderCard={(gym) => (
            <GymCard
              gym={gym}
              trailing={<Icon name="edit" color="textSecondary" />}
              onPress={() => router.push(`/operator/gyms/${gym.id}`)}
            />
          )}
          emptyState={{
            icon: 'search-off',
            title: t('gyms.directory.emptyTitle'),
            message: t('gyms.operator.noGymsMessage'),
            action: addAction,
          }}
        />
      )}
    </StaffScreen>
  );
}
