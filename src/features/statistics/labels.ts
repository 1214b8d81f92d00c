import type { StatsPeriod } from '@/shared/api';
import { padTwoDigits, type Localization } from '@/shared/i18n';
import { addDays, getMonthStart, type LocalDate } from '@/shared/time';

import { HOUR_SEC, type Axis } from './axis';
import type { Bucket } from './buckets';
import type { PeriodRange } from './period';

/** Stands for a figure that is undefined or unknown. */
export const MISSING_VALUE = '—';

const HOURS_PER_AXIS_LABEL = 6;
const DAYS_PER_AXIS_LABEL = 7;

export interface BarLabels {
  /** Under the bar. Null where bars are too thin for one label each. */
  axisLabel: string | null;
  name: string;
  /** `name` without abbreviations, for screen readers. */
  fullName: string;
  value: string;
}

function getYear(localDate: LocalDate): string {
  return localDate.slice(0, 4);
}

function getDayOfMonth(localDate: LocalDate): string {
  return String(Number(localDate.slice(8)));
}

export function formatHour(hour: number): string {
  return `${padTwoDigits(hour)}:00`;
}

/** `formatDuration` without a trailing `00m`, for captions: `2h`, `1h 30m`. */
export function formatCompactDuration(
  durationSec: number,
  { t, formatDuration, formatNumber }: Localization,
): string {
  if (durationSec < HOUR_SEC || durationSec % HOUR_SEC >= 60) return formatDuration(durationSec);
  return t('units.compactHours', { hours: formatNumber(Math.floor(durationSec / HOUR_SEC)) });
}

/** `Saturday, Jan 16`, or `January 16, 2025` in another year than that of `today`. */
export function formatDayTitle(
  localDate: LocalDate,
  today: LocalDate,
  { formatDate }: Localization,
): string {
  return formatDate(localDate, getYear(localDate) === getYear(today) ? 'weekdayAndDate' : 'full');
}

function formatWeekTitle(start: LocalDate, today: LocalDate, localization: Localization): string {
  const { t, formatDate } = localization;
  const last = addDays(start, 6);
  const isOneMonth = getMonthStart(start) === getMonthStart(last);
  const dates = t(isOneMonth ? 'statistics.weekInOneMonth' : 'statistics.weekInTwoMonths', {
    firstDate: formatDate(start, 'monthAndDay'),
    firstDay: getDayOfMonth(start),
    lastDate: formatDate(last, 'monthAndDay'),
    lastDay: getDayOfMonth(last),
  });
  const year = getYear(last);
  return year < getYear(today) ? t('statistics.datesInYear', { dates, year }) : dates;
}

export function formatRangeTitle(
  { period, start, end }: PeriodRange,
  today: LocalDate,
  localization: Localization,
): string {
  switch (period) {
    case 'day':
      if (start === today) return localization.t('statistics.today');
      if (end === today) return localization.t('statistics.yesterday');
      return formatDayTitle(start, today, localization);
    case 'week':
      return formatWeekTitle(start, today, localization);
    case 'month':
      return localization.formatDate(start, 'monthAndYear');
    case 'year':
      return getYear(start);
    case 'fiveYears':
      return `${getYear(start)} – ${getYear(addDays(end, -1))}`;
  }
}

export function createBarLabels(
  period: StatsPeriod,
  { localDate, focusSec }: Bucket,
  index: number,
  { formatDate, formatDecimalHours, formatDuration, formatMinutes }: Localization,
): BarLabels {
  // Whole minutes would show the first seconds after midnight as 0.
  const minutes = focusSec < 60 ? formatDuration(focusSec) : formatMinutes(focusSec);
  const hours = focusSec < HOUR_SEC ? minutes : formatDecimalHours(focusSec);

  switch (period) {
    case 'day': {
      const name = `${formatHour(index)} – ${formatHour(index + 1)}`;
      const axisLabel = index % HOURS_PER_AXIS_LABEL === 0 ? padTwoDigits(index) : null;
      return { axisLabel, name, fullName: name, value: minutes };
    }
    case 'week': {
      const name = formatDate(localDate, 'weekday');
      const fullName = formatDate(localDate, 'weekdayAndDate');
      return { axisLabel: name, name, fullName, value: minutes };
    }
    case 'month':
      return {
        axisLabel: index % DAYS_PER_AXIS_LABEL === 0 ? getDayOfMonth(localDate) : null,
        name: formatDate(localDate, 'monthAndDay'),
        fullName: formatDate(localDate, 'weekdayAndDate'),
        value: minutes,
      };
    case 'year': {
      const name = formatDate(localDate, 'month');
      const axisLabel = formatDate(localDate, 'monthInitial');
      return { axisLabel, name, fullName: name, value: hours };
    }
    case 'fiveYears': {
      const name = getYear(localDate);
      return { axisLabel: name, name, fullName: name, value: hours };
    }
  }
}

export function formatTick(
  tickSec: number,
  { stepSec }: Axis,
  { t, formatMinutes, formatNumber }: Localization,
): string {
  if (tickSec === 0) return formatNumber(0);
  if (stepSec < HOUR_SEC) return formatMinutes(tickSec);
  return t('units.compactHours', { hours: formatNumber(tickSec / HOUR_SEC) });
}
