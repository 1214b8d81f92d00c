import type { Translate } from '@/shared/i18n';

import type { ListName, Relation } from './friend-lists';
import type { LiveFriend } from './hooks';

export type ListItem = { key: string } & (
  | { type: 'header'; title: string }
  | { type: 'noFriends' }
  | { type: 'row'; relation: Relation | LiveFriend; isFirst: boolean; isLast: boolean }
);

function createSection(listName: ListName, title: string, relations: Relation[]): ListItem[] {
  if (relations.length === 0) return [];
  const rows = relations.map((relation, index): ListItem => ({
    key: relation.user.id,
    type: 'row',
    relation,
    isFirst: index === 0,
    isLast: index === relations.length - 1,
  }));
  return [{ key: listName, type: 'header', title }, ...rows];
}

/** Flattens the Friends tab for FlashList: both kinds of request, friends, then blocked users. */
export function createListItems(
  relations: Relation[],
  friends: LiveFriend[],
  t: Translate,
): ListItem[] {
  function createNamedSection(name: Exclude<ListName, 'friends'>): ListItem[] {
    const members = relations.filter(({ listName }) => listName === name);
    return createSection(name, t(`friends.${name}`), members);
  }

  const friendItems: ListItem[] =
    friends.length > 0
      ? createSection('friends', t('friends.friendCount', { count: friends.length }), friends)
      : [{ key: 'noFriends', type: 'noFriends' }];
  return [
    ...createNamedSection('incoming'),
    ...createNamedSection('outgoing'),
    ...friendItems,
    ...createNamedSection('blocked'),
  ];
}
