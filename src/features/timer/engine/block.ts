import * as v from 'valibot';

import type { Session, SessionSource } from '@/shared/api';
import {
  isSupportedTimeZone,
  measureUnionSec,
  mergeIntervals,
  splitByLocalDate,
  toTimestamp,
  type Interval,
} from '@/shared/time';

import type { Plan } from './plan';

export const MIN_BLOCK_SEC = 60;
const MAX_INTERVALS_PER_SESSION = 1000;

const intervalSchema = v.object({ startSec: v.number(), endSec: v.number() });

/** One work block. Its intervals are on the timeline on which it started. */
export const blockSchema = v.object({
  id: v.string(),
  timeZone: v.pipe(v.string(), v.check(isSupportedTimeZone)),
  earlierIntervals: v.array(intervalSchema),
  /** Ends at the last pause. While the block runs, the time since the resume is not in it yet. */
  lastInterval: intervalSchema,
  /** The block's timeline minus the device's clock: above 0 after the clock was set back. */
  clockOffsetSec: v.number(),
});

export type Block = v.InferOutput<typeof blockSchema>;

export function createBlock(id: string, timeZone: string, nowSec: number): Block {
  const lastInterval = { startSec: nowSec, endSec: nowSec };
  return { id, timeZone, earlierIntervals: [], lastInterval, clockOffsetSec: 0 };
}

export function extendBlock(block: Block, elapsedSec: number): Block {
  const { startSec, endSec } = block.lastInterval;
  return { ...block, lastInterval: { startSec, endSec: endSec + elapsedSec } };
}

/** Opens a new interval at `nowSec`, but never before the end of the last one. */
export function resumeBlock(block: Block, nowSec: number): Block {
  const startSec = Math.max(nowSec + block.clockOffsetSec, block.lastInterval.endSec);
  return {
    ...block,
    earlierIntervals: getBlockIntervals(block),
    lastInterval: { startSec, endSec: startSec },
    clockOffsetSec: startSec - nowSec,
  };
}

export function getBlockIntervals(block: Block): Interval[] {
  return mergeIntervals([...block.earlierIntervals, block.lastInterval]);
}

export function measureBlockSec(block: Block): number {
  return measureUnionSec(getBlockIntervals(block));
}

/**
 * The block's UUID with its last 12 digits replaced by the session's end (8) and length (4).
 * Logging a block twice gives the same ids. If it was uploaded but never stored, and then ran
 * differently, the changed session gets a new id and the server counts the overlap once.
 */
function deriveSessionId(blockId: string, endSec: number, focusSec: number): string {
  const endDigits = endSec.toString(16).padStart(8, '0').slice(-8);
  return blockId.slice(0, -12) + endDigits + focusSec.toString(16).padStart(4, '0');
}

/** One session per local date; none for a block under `MIN_BLOCK_SEC`. */
export function createSessions(block: Block, { preset }: Plan, source: SessionSource): Session[] {
  if (measureBlockSec(block) < MIN_BLOCK_SEC) return [];
  const sessions: Session[] = [];
  for (const [localDate, dayIntervals] of splitByLocalDate(
    getBlockIntervals(block),
    block.timeZone,
  )) {
    for (let index = 0; index < dayIntervals.length; index += MAX_INTERVALS_PER_SESSION) {
      const intervals = dayIntervals.slice(index, index + MAX_INTERVALS_PER_SESSION);
      const startSec = Math.min(...intervals.map((interval) => interval.startSec));
      const endSec = Math.max(...intervals.map((interval) => interval.endSec));
      const focusSec = measureUnionSec(intervals);
      sessions.push({
        id: deriveSessionId(block.id, endSec, focusSec),
        mode: preset ? 'custom' : 'pomodoro',
        presetId: preset?.id ?? null,
        presetName: preset?.name ?? null,
        ...formatInterval({ startSec, endSec }),
        focusSec,
        localDate,
        source,
        timeZone: block.timeZone,
        intervals: intervals.map(formatInterval),
      });
    }
  }
  return sessions;
}

function formatInterval({ startSec, endSec }: Interval): { startedAt: string; endedAt: string } {
  return { startedAt: toTimestamp(startSec * 1000), endedAt: toTimestamp(endSec * 1000) };
}
