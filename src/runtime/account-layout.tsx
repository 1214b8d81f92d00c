import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { createContext, use, type ReactElement } from 'react';

import { AlertPrompts, AlertsContext } from '@/features/alerts';
import { FriendsContext } from '@/features/friends';
import { HistoryContext } from '@/features/history';
import { LeaderboardContext } from '@/features/leaderboard';
import { NoticesContext } from '@/features/notices';
import { PresetsContext } from '@/features/presets';
import { ProfileContext, ProfileGate } from '@/features/profile';
import { TimerContext } from '@/features/timer';
import { AccountScopeContext } from '@/shared/account';

import type { AccountRuntime } from './account-runtime';
import { useStackOptions } from './use-stack-options';

export const AccountRuntimeContext = createContext<AccountRuntime | null>(null);

/** Provides the account's services to every screen that needs a sign-in. */
export function AccountLayout(): ReactElement | null {
  const account = use(AccountRuntimeContext);
  const stackOptions = useStackOptions();
  if (!account) return null;

  return (
    <AccountScopeContext value={account.scope}>
      <QueryClientProvider client={account.scope.queryClient}>
        <HistoryContext value={account.history}>
          <TimerContext value={account.timer}>
            <ProfileContext value={account.profile}>
              <PresetsContext value={account.presets}>
                <AlertsContext value={account.alerts}>
                  <FriendsContext value={account.friends}>
                    <LeaderboardContext value={account.leaderboard}>
                      <NoticesContext value={account.notices}>
                        <ProfileGate>
                          <Stack screenOptions={stackOptions} />
                          <AlertPrompts />
                        </ProfileGate>
                      </NoticesContext>
                    </LeaderboardContext>
                  </FriendsContext>
                </AlertsContext>
              </PresetsContext>
            </ProfileContext>
          </TimerContext>
        </HistoryContext>
      </QueryClientProvider>
    </AccountScopeContext>
  );
}
