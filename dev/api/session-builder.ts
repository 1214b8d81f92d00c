import type { ApiSchemas } from '@/shared/api/types';
import { getLocalDate } from '@/shared/time';

import { DEFAULT_TIME_ZONE } from '../fakes/device-state';
import { createFakeUuid } from '../fakes/uuid';

export type SessionUpload = ApiSchemas['SessionUpload'];

/** `startedAt` is an RFC 3339 timestamp, such as `2027-01-11T10:00:00+03:00`. */
export type SessionFields = Partial<SessionUpload> & Pick<SessionUpload, 'startedAt'>;

/** Completes `fields` to a valid upload: by default a 25-minute Pomodoro block in Istanbul. */
export function buildSession(fields: SessionFields): SessionUpload {
  const { focusSec = 1500, timeZone = DEFAULT_TIME_ZONE } = fields;
  const startMs = Date.parse(fields.startedAt);
  return {
    id: createFakeUuid(),
    mode: fields.presetId ? 'custom' : 'pomodoro',
    source: 'live',
    endedAt: new Date(startMs + focusSec * 1000).toISOString(),
    localDate: getLocalDate(startMs, timeZone),
    ...fields,
    startedAt: new Date(startMs).toISOString(),
    focusSec,
    timeZone,
  };
}
