import type { Routes } from '../route';
import { listSessions } from './daily-totals';

const BYTE_ORDER_MARK = '\uFEFF';
const HEADER = 'date,started_at,ended_at,focus_seconds,mode,preset,source,time_zone';

/** Quotes a cell, and keeps a spreadsheet from reading it as a formula. */
function escapeCell(text: string): string {
  const literal = /^[=+\-@]/.test(text) ? `'${text}` : text;
  return /[",]/.test(literal) ? `"${literal.replace(/"/g, '""')}"` : literal;
}

export const exportRoutes: Routes = {
  'GET /me/export'({ account }) {
    const rows = listSessions(account).map((session) =>
      [
        session.localDate,
        session.startedAt,
        session.endedAt,
        session.focusSec,
        session.mode,
        escapeCell(session.presetName ?? ''),
        session.source,
        session.timeZone,
      ].join(','),
    );
    return {
      status: 200,
      headers: { 'content-type': 'text/csv' },
      body: `${BYTE_ORDER_MARK}${[HEADER, ...rows].join('\r\n')}\r\n`,
    };
  },
};
