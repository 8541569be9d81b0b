import { getRegionName } from '@onetwo/domain/region/regions';
import { useSettingsStore } from '../../store/settingsStore';

/** Returns the region's name with its province, or null if `regionCode` is null or unknown. */
export function useRegionName(regionCode: string | null): string | null {
  const locale = useSettingsStore((settings) => settings.locale);
  return regionCode === null ? null : getRegionName(regionCode, locale);
}
