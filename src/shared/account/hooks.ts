import { useStore } from 'zustand';

import { createRequiredContext } from '@/shared/create-required-context';
import type { OutboxEntry } from '@/shared/outbox';

import type { AccountScope } from './account-scope';
import type { Today } from './today-store';

export const [AccountScopeContext, useAccountScope] =
  createRequiredContext<AccountScope>('AccountScopeContext');

export function useToday(): Today {
  return useStore(useAccountScope().today);
}

export function useIsOffline(): boolean {
  return useStore(useAccountScope().connectivity, (state) => state.isOffline);
}

export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useAccountScope().outbox.store, (state) => state.entries);
}
