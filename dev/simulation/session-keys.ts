import type { Session } from '@/shared/api';

import { createFakeUuid } from '../fakes/uuid';
import { getSessionKey } from './model/session';

/** The first digit is `deviceIndex`, so a session's id tells which device logged it. */
export function createDeviceUuid(deviceIndex: number): string {
  return deviceIndex + createFakeUuid().slice(1);
}

export function toSessionKey({ id, startedAt, endedAt, focusSec }: Session): string {
  return getSessionKey({
    deviceIndex: Number(id.charAt(0)),
    startSec: Date.parse(startedAt) / 1000,
    endSec: Date.parse(endedAt) / 1000,
    focusSec,
  });
}
