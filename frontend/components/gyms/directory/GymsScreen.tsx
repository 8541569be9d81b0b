import {
  calculateDistanceMeters,
  formatDistance,
  searchGyms,
  sortGymsByDistance,
} from '@onetwo/domain/gyms/directory';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUid } from '../../../hooks/account/useSession';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useDistanceSort } from '../../../hooks/gyms/useDistanceSort';
import { GYM_DIRECTORY_QUERY_KEY, useGymDirectory } from '../../../hooks/gyms/useGymDirectory';
import { useRefetchOnFocus } from '../../../hooks/gyms/useRefetchOnFocus';
import { requireMember } from '../../../store/signInPromptStore';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { IconButton } from '../../common/IconButton';
import { List } from '../../common/List';
import { ListSkeleton } from '../../common/ListSkeleton';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { SearchField } from '../../common/SearchField';
import { Column } from '../../common/Stack';
import { TabHeader } from '../../common/TabHeader';
import { Text } from '../../common/Text';
import { GUTTER, spacing } from '../../theme/tokens';
import { GymCard } from '../GymCard';
import { OwnGyms } from './OwnGyms';
import { SortControls } from './SortControls';

function openGymRequest(name: string): void {
  requireMember(() => router.push({ pathname: '/gyms/request', params: { name } }));
}

export function GymsScreen(): ReactElement {
  const { t } = useTranslation();
  const isMember = useUid() !== null;
  const [searchText, setSearchText] = useState('');
  const directory = useGymDirectory();
  useRefetchOnFocus(GYM_DIRECTORY_QUERY_KEY);
  const distanceSort = useDistanceSort();
  const { origin } = distanceSort;

  const gyms = directory.data ?? [];
  const sortedGyms = origin ? sortGymsByDistance(gyms, origin) : gyms;
  const matchingGyms = searchGyms(sortedGyms, searchText);
  const isSearching = searchText.trim() !== '';

  const requestLabel = t('gyms.request.title');
  const requestAction = { label: requestLabel, onPress: () => openGymRequest('') };

  return (
    <Screen
      isTab
      header={
        <TabHeader title={t('gyms.title')}>
          {isMember && (
            <IconButton
              icon="history"
              label={t('gyms.request.history')}
              onPress={() => router.push('/gyms/requests')}
            />
          )}
          <IconButton icon="add-business" {...requestAction} />
        </TabHeader>
      }
    >
      <Column gap="sm" style={styles.controls}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('gyms.directory.searchPlaceholder')}
        />
        <SortControls
          distanceSort={distanceSort}
          gymCount={directory.data && matchingGyms.length}
        />
      </Column>
      <QueryView query={directory} skeleton={<ListSkeleton rowCount={7} variant="row" />}>
        {() => (
          <List
            hasGutter
            gap="sm"
            data={matchingGyms}
            keyExtractor={(gym) => gym.id}
            onRefresh={directory.refetch}
            renderItem={({ item: gym }) => (
              <GymCard
                gym={gym}
                highlight={
                  origin ? formatDistance(calculateDistanceMeters(origin, gym)) : undefined
                }
              />
            )}
            ListHeaderComponent={<OwnGyms gyms={gyms} isHidden={isSearching} />}
            ListEmptyComponent={
              <EmptyState
                icon="search-off"
                title={t('gyms.directory.emptyTitle')}
                message={t('gyms.directory.emptyMessage')}
                action={{ label: requestLabel, onPress: () => openGymRequest(searchText) }}
              />
            }
            ListFooterComponent={
              matchingGyms.length === 0 ? null : (
                <Column gap="sm" style={styles.footer}>
                  <Text variant="bodySmall" color="textSecondary">
                    {t('gyms.directory.missingTitle')}
                  </Text>
                  <Button variant="tonal" icon="add-business" {...requestAction} />
                </Column>
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingBottom: spacing.xs },
  footer: { alignItems: 'center', paddingTop: spacing.xxl },
});
