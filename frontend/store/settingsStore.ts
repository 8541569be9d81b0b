import type { Settings } from '@onetwo/domain/account/settings';
import { create } from 'zustand';
import { i18n } from '../lib/i18n';
import { getDefaultSettings } from '../services/account/settings';

export const useSettingsStore = create<Settings>(getDefaultSettings);

useSettingsStore.subscribe(({ locale }) => {
  if (locale !== i18n.language) void i18n.changeLanguage(locale);
});
