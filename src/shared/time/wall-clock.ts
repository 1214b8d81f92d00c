import type { LocalDate } from './local-date';

export interface WallClock {
  localDate: LocalDate;
  hour: number;
  minute: number;
  second: number;
}

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getZoneFormat(timeZone: string): Intl.DateTimeFormat {
  const zoneFormat =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
      hourCycle: 'h23',
    });
  formatsByTimeZone.set(timeZone, zoneFormat);
  return zoneFormat;
}

export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    getZoneFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}

/**
 * Reads the date and time that clocks in `timeZone` show at `timeMs`.
 *
 * This parses numeric `en-US` output because Hermes on iOS mislabels `formatToParts`, and
 * date-fns-tz is off by an hour inside the system zone's daylight-saving gap.
 */
export function getWallClock(timeMs: number, timeZone: string): WallClock {
  const [month, day, year, hour, minute, second] = getZoneFormat(timeZone)
    .format(timeMs)
    .split(/\D+/);
  return {
    localDate: `${year}-${month}-${day}`,
    hour: Number(hour) % 24,
    minute: Number(minute),
    second: Number(second),
  };
}

export function getLocalDate(timeMs: number, timeZone: string): LocalDate {
  return getWallClock(timeMs, timeZone).localDate;
}

/**
 * The first epoch second after `timeSec` on a later date in `timeZone`. It is found by binary
 * search because some zones skip midnight.
 */
export function findNextDayStartSec(timeSec: number, timeZone: string): number {
  const localDate = getLocalDate(timeSec * 1000, timeZone);
  let sameDateSec = timeSec;
  let laterDateSec = timeSec + 27 * 3600;
  while (laterDateSec - sameDateSec > 1) {
    const middleSec = Math.floor((sameDateSec + laterDateSec) / 2);
    if (getLocalDate(middleSec * 1000, timeZone) > localDate) laterDateSec = middleSec;
    else sameDateSec = middleSec;
  }
  return laterDateSec;
}
