import { searchGyms } from '@onetwo/domain/gyms/directory';
import type { Gym } from '@onetwo/domain/gyms/gym';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useGymDirectory } from '../../hooks/gyms/useGymDirectory';
import { EmptyState } from '../common/EmptyState';
import { ListSheet } from '../common/ListSheet';
import { ListSkeleton } from '../common/ListSkeleton';
import { QueryView } from '../common/QueryView';
import { SearchField } from '../common/SearchField';
import { Touchable } from '../common/Touchable';
import { spacing } from '../theme/tokens';
import { GymRow } from './GymRow';

interface GymPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (gym: Gym) => void;
}

export function GymPickerSheet({ isOpen, onClose, onSelect }: GymPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const directory = useGymDirectory({ isEnabled: isOpen });

  function selectGym(gym: Gym): void {
    onSelect(gym);
    onClose();
  }

  return (
    <ListSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('gyms.directory.pickerTitle')}
      header={
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('gyms.directory.searchPlaceholder')}
        />
      }
      data={searchGyms(directory.data ?? [], searchText)}
      keyExtractor={(gym) => gym.id}
      renderItem={({ item: gym }) => (
        <Touchable style={styles.row} onPress={() => selectGym(gym)}>
          <GymRow gym={gym} />
        </Touchable>
      )}
      ListEmptyComponent={
        <QueryView
          query={directory}
          skeleton={<ListSkeleton rowCount={6} variant="row" hasGutter={false} />}
        >
          {() => (
            <EmptyState
              icon="search-off"
              title={t('gyms.directory.emptyTitle')}
              message={t('gyms.directory.pickerEmptyMessage')}
            />
          )}
        </QueryView>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
