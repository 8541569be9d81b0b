import { getInitialProvinceCode } from '@onetwo/domain/region/regions';
import { searchRegions } from '@onetwo/domain/region/searchRegions';
import { useState, type ReactElement } from 'react';
import { useUpdateSettings } from '../../hooks/account/useUpdateSettings';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useRegionName } from '../../hooks/region/useRegionName';
import { useSettingsStore } from '../../store/settingsStore';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { ListSheet } from '../common/ListSheet';
import { SearchField } from '../common/SearchField';
import { ProvinceChips } from './ProvinceChips';
import { RegionDetector } from './RegionDetector';
import { RegionGrid } from './RegionGrid';

interface RegionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Called after the chosen region is saved in the settings. */
  onSelect?: (regionCode: string) => void;
}

function SavedRegionRow({ onClear }: { onClear: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const regionName = useRegionName(useSettingsStore((settings) => settings.regionCode));
  if (regionName === null) return null;
  return (
    <ListRow
      icon="place"
      title={regionName}
      subtitle={t('region.saved')}
      trailing={<Button variant="ghost" size="small" label={t('region.clear')} onPress={onClear} />}
    />
  );
}

function OpenRegionSheet({ onClose, onSelect }: Omit<RegionSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const locale = useSettingsStore((settings) => settings.locale);
  const savedCode = useSettingsStore((settings) => settings.regionCode);
  const [provinceCode, setProvinceCode] = useState(getInitialProvinceCode(savedCode));
  const updateSettings = useUpdateSettings();
  const isSearching = query.trim() !== '';

  function selectRegion(regionCode: string): void {
    updateSettings({ regionCode });
    onSelect?.(regionCode);
    onClose();
  }

  return (
    <ListSheet
      isOpen
      onClose={onClose}
      title={t('region.title')}
      header={
        <SearchField value={query} onChangeText={setQuery} placeholder={t('region.search')} />
      }
      ListHeaderComponent={
        !isSearching ? (
          <>
            <RegionDetector onConfirm={selectRegion} />
            <SavedRegionRow onClear={() => updateSettings({ regionCode: null })} />
            <ProvinceChips selectedCode={provinceCode} onSelect={setProvinceCode} />
            <RegionGrid
              provinceCode={provinceCode}
              selectedCode={savedCode}
              onSelect={selectRegion}
            />
          </>
        ) : null
      }
      data={isSearching ? searchRegions(query) : []}
      keyExtractor={({ code }) => code}
      renderItem={({ item: { code, name, province } }) => (
        <ListRow title={name[locale]} value={province[locale]} onPress={() => selectRegion(code)} />
      )}
      ListEmptyComponent={
        isSearching ? (
          <EmptyState
            icon="search-off"
            title={t('region.empty.title')}
            message={t('region.empty.message')}
          />
        ) : null
      }
    />
  );
}

/** Sets the user's region, from the phone's position or from a searchable list. */
export function RegionSheet({ isOpen, ...props }: RegionSheetProps): ReactElement | null {
  return isOpen ? <OpenRegionSheet {...props} /> : null;
}
