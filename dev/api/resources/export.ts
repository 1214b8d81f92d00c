import { getWallClock } from '@/shared/time';

import type { Routes } from '../route';
import { listSessions } from './daily-totals';

const BYTE_ORDER_MARK = '\uFEFF';
const HEADER = 'date,start,end,time_zone,focus_seconds,mode,preset_name,source,id';

/** Quotes a cell, and keeps a spreadsheet from reading it as a formula. */
function escapeCell(text: string): string {
  const literal = /^[=+\-@]/.test(text) ? `'${text}` : text;
  return /[",]/.test(literal) ? `"${literal.replace(/"/g, '""')}"` : literal;
}

function formatLocalTime(timestamp: string, timeZone: string): string {
  const { localDate, hour, minute, second } = getWallClock(Date.parse(timestamp), timeZone);
  const time = [hour, minute, second].map((part) => String(part).padStart(2, '0')).join(':');
  return `${localDate} ${time}`;
}

export const exportRoutes: Routes = {
  'GET /me/export'({ account }) {
    const rows = listSessions(account).map((session) =>
      [
        session.localDate,
        formatLocalTime(session.startedAt, session.timeZone),
        formatLocalTime(session.endedAt, session.timeZone),
        session.timeZone,
        session.focusSec,
        session.mode,
        escapeCell(session.presetName ?? ''),
        session.source,
        session.id,
      ].join(','),
    );
    return {
      status: 200,
      headers: { 'content-type': 'text/csv' },
      body: `${BYTE_ORDER_MARK}${[HEADER, ...rows].join('\r\n')}\r\n`,
    };
  },
};
