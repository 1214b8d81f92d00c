import type { FriendAction } from '@/shared/api';

import { dropRemovedFriend } from './standings';

const entries = ['ece', 'mert', 'defne'].map((name, index) => ({
  rank: index + 1,
  user: { id: name, username: name, displayName: name, avatarUrl: null },
  focusSec: 3000 - index,
}));

test.each<[FriendAction, string[]]>([
  ['remove', ['1 mert', '2 defne']],
  ['block', ['1 mert', '2 defne']],
  ['accept', ['1 ece', '2 mert', '3 defne']],
])('%s on the leader leaves %j', (action, expectedRanks) => {
  const { user } = entries[0]!;

  const result = dropRemovedFriend(entries, {
    type: 'applyFriendAction',
    action,
    friendshipId: 'friendship',
    user,
  });

  expect(result.map((entry) => `${entry.rank} ${entry.user.id}`)).toEqual(expectedRanks);
});
