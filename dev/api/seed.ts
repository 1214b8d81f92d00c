import type { MemoryApi } from './memory-api';

const DAY_MS = 86_400_000;
const BLOCK_SPACING_MS = 30 * 60_000;
const HISTORY_DAY_COUNT = 30;

/** Creates the three test logins: two friends with a month of history, and an open request. */
export function seedMemoryApi(api: MemoryApi): void {
  const defne = api.createUser({ username: 'defne', displayName: 'Defne' });
  const kerem = api.createUser({ username: 'kerem', displayName: 'Kerem' });
  const ece = api.createUser({ username: 'ece', displayName: 'Ece' });
  api.makeFriends(defne, kerem);
  api.sendFriendRequest(ece, defne);

  [defne, kerem].forEach((user, userIndex) => {
    for (let dayIndex = 0; dayIndex < HISTORY_DAY_COUNT; dayIndex += 1) {
      const blockCount = ((dayIndex + userIndex) * 5 + 3) % 7;
      const sessions = Array.from({ length: blockCount }, (_, blockIndex) => {
        const ageMs = dayIndex * DAY_MS + (blockIndex + 1) * BLOCK_SPACING_MS;
        return { startedAt: new Date(api.clock.getTimeMs() - ageMs).toISOString() };
      });
      api.addSessions(user, sessions);
    }
  });
}
