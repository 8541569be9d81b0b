import type { TFunction } from 'i18next';
import { i18n } from '../../lib/i18n';
import { useSettingsStore } from '../../store/settingsStore';

const translations = { ko: { t: i18n.getFixedT('ko') }, en: { t: i18n.getFixedT('en') } };

/** Returns the translation function of the current language. */
export function useTranslation(): { t: TFunction } {
  return translations[useSettingsStore((settings) => settings.locale)];
}
