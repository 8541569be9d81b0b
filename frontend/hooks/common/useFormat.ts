import { createFormatter, type Formatter } from '../../lib/format';
import { useSettingsStore } from '../../store/settingsStore';

const formatters = { ko: createFormatter('ko'), en: createFormatter('en') };

/** Returns the date, time and number formats of the current language. */
export function useFormat(): Formatter {
  return formatters[useSettingsStore((settings) => settings.locale)];
}
