const MIN_BLOCK_SEC = 60;
/** Every UTC offset in use is a multiple of 15 minutes, so a date never changes inside a slot. */
const SLOT_SEC = 900;

/** The part of a block that lies on one date. */
export interface ModelSession {
  key: string;
  deviceIndex: number;
  localDate: string;
  /** Every epoch second that was worked, ascending. */
  seconds: number[];
  isSplit: boolean;
}

interface SessionIdentity {
  deviceIndex: number;
  startSec: number;
  endSec: number;
  focusSec: number;
}

/** Names a session by what a user could see of it, so the model needs none of the app's ids. */
export function getSessionKey({
  deviceIndex,
  startSec,
  endSec,
  focusSec,
}: SessionIdentity): string {
  return `device ${deviceIndex}, ${startSec} to ${endSec}, ${focusSec} s`;
}

const dateFormats = new Map<string, Intl.DateTimeFormat>();

function formatDate(timeSec: number, timeZone: string): string {
  const format = dateFormats.get(timeZone) ?? new Intl.DateTimeFormat('sv-SE', { timeZone });
  dateFormats.set(timeZone, format);
  return format.format(timeSec * 1000);
}

/** Gives each second of a block its own date in `timeZone`. A block under a minute gives nothing. */
export function splitBlock(
  deviceIndex: number,
  blockSeconds: number[],
  timeZone: string,
): ModelSession[] {
  if (blockSeconds.length < MIN_BLOCK_SEC) return [];
  const datesBySlot = new Map<number, string>();
  const secondsByDate = new Map<string, number[]>();
  for (const second of blockSeconds) {
    const slot = second - (second % SLOT_SEC);
    const localDate = datesBySlot.get(slot) ?? formatDate(slot, timeZone);
    datesBySlot.set(slot, localDate);
    const seconds = secondsByDate.get(localDate) ?? [];
    seconds.push(second);
    secondsByDate.set(localDate, seconds);
  }
  return [...secondsByDate].map(([localDate, seconds]) => {
    const range = { startSec: Math.min(...seconds), endSec: Math.max(...seconds) + 1 };
    const key = getSessionKey({ deviceIndex, ...range, focusSec: seconds.length });
    return { key, deviceIndex, localDate, seconds, isSplit: secondsByDate.size > 1 };
  });
}
