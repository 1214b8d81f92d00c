import type { LeaderboardEntry } from '@/shared/api';
import type { Localization } from '@/shared/i18n';
import type { Command } from '@/shared/outbox';

/** Drops the friend that `command` removes or blocks, and closes the gap in the ranks. */
export function dropRemovedFriend(
  entries: LeaderboardEntry[],
  command: Command,
): LeaderboardEntry[] {
  if (command.type !== 'applyFriendAction') return entries;
  if (command.action !== 'remove' && command.action !== 'block') return entries;
  return entries
    .filter(({ user }) => user.id !== command.user.id)
    .map((entry, index) => ({ ...entry, rank: index + 1 }));
}

/** The gap from `ownEntry` to the rank above it or, for the leader, to the runner-up. */
export function describeGap(
  entries: LeaderboardEntry[],
  ownEntry: LeaderboardEntry,
  { t, formatDuration }: Localization,
): string | undefined {
  const isLeader = ownEntry.rank === 1;
  const neighbor = entries.find(({ rank }) => rank === (isLeader ? 2 : ownEntry.rank - 1));
  if (!neighbor || neighbor.focusSec + ownEntry.focusSec === 0) return undefined;

  const name = neighbor.user.displayName;
  const gapSec = Math.abs(neighbor.focusSec - ownEntry.focusSec);
  if (gapSec === 0) return t('leaderboard.tied', { name });
  const duration = formatDuration(gapSec);
  return t(isLeader ? 'leaderboard.ahead' : 'leaderboard.behind', { name, duration });
}

/** `+25 min after sync`, for a `pendingSec` that the server's figures do not include yet. */
export function describePendingTime(
  pendingSec: number,
  { t, formatDuration }: Localization,
): string {
  const sign = pendingSec > 0 ? '+' : '−';
  return t('leaderboard.pending', { change: sign + formatDuration(Math.abs(pendingSec)) });
}

interface EntryText {
  name: string;
  hours: string;
  accessibilityLabel: string;
}

export function describeEntry(
  { rank, user, focusSec }: LeaderboardEntry,
  isOwn: boolean,
  { t, formatDecimalHours }: Localization,
): EntryText {
  const name = isOwn ? t('leaderboard.ownName', { name: user.displayName }) : user.displayName;
  const hours = formatDecimalHours(focusSec);
  return { name, hours, accessibilityLabel: t('leaderboard.entryLabel', { rank, name, hours }) };
}
