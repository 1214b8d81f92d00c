import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { tr } from 'date-fns/locale/tr';

import { getWallClock, toCalendarDate, type LocalDate } from '@/shared/time';

import type { Language } from './language';
import type { Translate } from './translate';

const DATE_LOCALES = { en: enUS, tr };

const DATE_PATTERNS = {
  full: { en: 'MMMM d, yyyy', tr: 'd MMMM yyyy' },
  weekdayAndDate: { en: 'EEEE, MMM d', tr: 'd MMMM EEEE' },
  monthAndDay: { en: 'MMM d', tr: 'd MMM' },
  monthAndYear: { en: 'MMMM yyyy', tr: 'MMMM yyyy' },
  month: { en: 'MMMM', tr: 'MMMM' },
  monthInitial: { en: 'MMMMM', tr: 'MMMMM' },
  weekday: { en: 'EEE', tr: 'EEE' },
  weekdayInitial: { en: 'EEEEE', tr: 'EEEEE' },
} satisfies Record<string, Record<Language, string>>;

export type DateStyle = keyof typeof DATE_PATTERNS;

export interface Formatter {
  formatNumber(value: number): string;
  /** Whole minutes, rounded down: `81 min`. */
  formatMinutes(durationSec: number): string;
  /** `30 s`, `25 min`, `2h 05m` or, from 100 hours, `612h`. */
  formatDuration(durationSec: number): string;
  /** Hours with one decimal place: `3.5 h`, `3,5 sa`. */
  formatDecimalHours(durationSec: number): string;
  /** `+20%`, `+%20`. */
  formatPercentChange(percent: number): string;
  formatDate(localDate: LocalDate, style: DateStyle): string;
  /** 24-hour wall-clock time in `timeZone`: `14:59`. */
  formatTime(timeMs: number, timeZone: string): string;
  /** `5 min ago`. */
  formatAge(ageMs: number): string;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function createFormatter(language: Language, t: Translate): Formatter {
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const decimalFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  function formatNumber(value: number): string {
    return numberFormat.format(value);
  }

  function formatMinutes(durationSec: number): string {
    return t('units.minutes', { minutes: formatNumber(Math.floor(durationSec / 60)) });
  }

  return {
    formatNumber,
    formatMinutes,
    formatDuration(durationSec) {
      const hours = Math.floor(durationSec / 3600);
      const minutes = padTwoDigits(Math.floor(durationSec / 60) % 60);
      if (hours >= 100) return t('units.compactHours', { hours: formatNumber(hours) });
      if (hours >= 1) return t('units.hoursAndMinutes', { hours, minutes });
      if (durationSec >= 1 && durationSec < 60) {
        return t('units.seconds', { seconds: Math.floor(durationSec) });
      }
      return formatMinutes(durationSec);
    },
    formatDecimalHours(durationSec) {
      return t('units.hours', { hours: decimalFormat.format(durationSec / 3600) });
    },
    formatPercentChange(percent) {
      const sign = percent > 0 ? '+' : percent < 0 ? '−' : '';
      return t('units.percent', { sign, value: formatNumber(Math.abs(percent)) });
    },
    formatDate(localDate, style) {
      const pattern = DATE_PATTERNS[style][language];
      return format(toCalendarDate(localDate), pattern, { locale: DATE_LOCALES[language] });
    },
    formatTime(timeMs, timeZone) {
      const { hour, minute } = getWallClock(timeMs, timeZone);
      return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
    },
    formatAge(ageMs) {
      const minutes = Math.floor(ageMs / 60_000);
      if (minutes < 1) return t('units.justNow');
      if (minutes < 60) return t('units.minutesAgo', { count: minutes });
      if (minutes < 24 * 60) return t('units.hoursAgo', { count: Math.floor(minutes / 60) });
      return t('units.daysAgo', { count: Math.floor(minutes / (24 * 60)) });
    },
  };
}
