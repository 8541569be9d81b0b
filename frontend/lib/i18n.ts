import 'intl-pluralrules';
import type { Locale } from '@onetwo/domain/account/settings';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { en } from '../locales/en';
import { ko } from '../locales/ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ko };
  }
}

export function getDeviceLocale(): Locale {
  return getLocales()[0].languageCode === 'ko' ? 'ko' : 'en';
}

export const i18n = createInstance();

void i18n.init({
  lng: getDeviceLocale(),
  fallbackLng: 'ko',
  resources: { ko: { translation: ko }, en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
