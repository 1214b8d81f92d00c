import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getLiveStatus, type LiveStatus } from '@/features/presence';
import { useAccountScope } from '@/shared/account';
import { createRequiredContext } from '@/shared/create-required-context';
import { useLocalization } from '@/shared/i18n';
import { getPendingCommands } from '@/shared/outbox';
import { useScreenQuery } from '@/shared/query';
import { useNowMs } from '@/shared/use-now-ms';

import { isFriendCommand, listRelations, type Relation } from './friend-lists';
import type { FriendService } from './friend-service';

const NO_LISTS = { friends: [], incoming: [], outgoing: [], blocked: [] };
const STATE_ORDER = { working: 0, break: 1, idle: 2 };

export const [FriendsContext, useFriendService] =
  createRequiredContext<FriendService>('FriendsContext');

interface Relations {
  /** By name, with pending commands applied. Without `query.data` it holds only those. */
  relations: Relation[];
  query: UseQueryResult;
}

/** Refreshes the friend lists while the calling screen is visible. */
export function useRelations(): Relations {
  const { language } = useLocalization();
  const query = useScreenQuery(useFriendService().query.options);
  // Selecting only friend commands avoids a sort for each session that the outbox uploads.
  const commands = useStore(
    useAccountScope().outbox.store,
    useShallow(({ entries }) => getPendingCommands(entries).filter(isFriendCommand)),
  );
  const relations = useMemo(() => {
    const collator = new Intl.Collator(language);
    return listRelations(query.data ?? NO_LISTS, commands).sort((a, b) =>
      collator.compare(a.user.displayName, b.user.displayName),
    );
  }, [query.data, commands, language]);
  return { relations, query };
}

export interface LiveFriend extends Relation {
  status: LiveStatus;
}

/** The friends among `relations`, working ones first. Statuses follow the clock, offline too. */
export function useLiveFriends(relations: Relation[]): LiveFriend[] {
  const nowMs = useNowMs(relations.some(({ presence }) => presence?.expiresAt));
  return relations
    .filter(({ listName }) => listName === 'friends')
    .map((friend) => ({ ...friend, status: getLiveStatus(friend.presence, nowMs) }))
    .sort((a, b) => STATE_ORDER[a.status.state] - STATE_ORDER[b.status.state]);
}
