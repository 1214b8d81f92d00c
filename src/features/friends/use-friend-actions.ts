import { useEffect, useRef } from 'react';

import { useAccountScope } from '@/shared/account';
import { describeFailure, type FriendAction, type PublicUser } from '@/shared/api';
import { useToast } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import type { FriendCommand, Relation } from './friend-lists';
import { useFriendService } from './hooks';

type ActionTarget = Pick<Relation, 'user' | 'friendshipId'>;

interface FriendActions {
  sendRequest(user: PublicUser): void;
  applyAction(action: FriendAction, target: ActionTarget): void;
}

/**
 * A refusal of the first attempt goes to `showRefusal`, by default a toast, and is then discarded.
 * A later refusal, or one that arrives after the caller unmounts, stays for the sync banner.
 */
export function useFriendActions(showRefusal?: (message: string) => void): FriendActions {
  const { t } = useLocalization();
  const { showToast } = useToast();
  const { outbox, queryClient } = useAccountScope();
  const service = useFriendService();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function submitCommand(command: FriendCommand): Promise<void> {
    const entry = await service.submitCommand(command);
    if (!entry?.refusal || !isMountedRef.current) return;
    const message = describeFailure(entry.refusal, t);
    if (showRefusal) showRefusal(message);
    else showToast({ message, tone: 'error' });
    outbox.discard(entry.id);
    // A refusal usually means that the data on screen is out of date.
    void queryClient.invalidateQueries();
  }

  return {
    sendRequest: (user) => void submitCommand({ type: 'createFriendRequest', user }),
    applyAction(action, { user, friendshipId }) {
      if (friendshipId === null) service.discardUnsentRequest(user);
      else void submitCommand({ type: 'applyFriendAction', action, friendshipId, user });
    },
  };
}
