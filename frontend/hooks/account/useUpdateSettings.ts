import { applySettingChanges, type SettingChanges } from '@onetwo/domain/account/settings';
import { storeSettingChanges, uploadSettingChanges } from '../../services/account/settings';
import { useSettingsStore } from '../../store/settingsStore';
import { showErrorToast } from '../../store/toastStore';
import { useServices } from '../common/useServices';
import { useUid } from './useSession';

/** Returns a function that applies changes at once, offline and for a guest too. */
export function useUpdateSettings(): (changes: SettingChanges) => void {
  const services = useServices();
  const uid = useUid();

  return (changes) => {
    useSettingsStore.setState((settings) => applySettingChanges(settings, changes));
    storeSettingChanges(services, uid, changes)
      .then(() => (uid === null ? undefined : uploadSettingChanges(services, uid)))
      .catch(showErrorToast);
  };
}
