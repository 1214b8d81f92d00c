import { getCalendars, getLocales } from 'expo-localization';

import { LANGUAGES, type Language } from '@/shared/i18n/language';
import { isSupportedTimeZone } from '@/shared/time';

import type { DeviceLocale } from '../types';

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

export const deviceLocale: DeviceLocale = {
  // Hermes caches the zone of `Date` and `Intl` until restart, so the system is asked each time.
  getTimeZone() {
    const { timeZone } = getCalendars()[0];
    if (timeZone && isSupportedTimeZone(timeZone)) return timeZone;
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  },
  getLanguage: () =>
    getLocales()
      .map(({ languageCode }) => languageCode)
      .find(isLanguage) ?? 'en',
};
