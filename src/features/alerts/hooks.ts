import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useSelectedPlan } from '@/features/presets';
import { useTimer } from '@/features/timer';
import { useAdapters, type AlertResponse } from '@/shared/adapters';
import { createRequiredContext } from '@/shared/create-required-context';

import type { AlertService } from './alert-service';

export const [AlertsContext, useAlertService] =
  createRequiredContext<AlertService>('AlertsContext');

/** A tapped alert opens Home, which has the timer and the goal. Its Start action starts a block. */
export function useAlertResponses(): void {
  const { notifications } = useAdapters();
  const timer = useTimer();
  const plan = useSelectedPlan();
  const isOnHome = usePathname() === '/';

  const handleResponse = useEffectEvent(({ isStartAction }: AlertResponse) => {
    if (isStartAction) {
      // The response can precede the foreground event, and the time before it was unattended.
      timer.dispatch({ type: 'reopen' });
      timer.dispatch({ type: 'start', plan });
    }
    if (isOnHome) return;
    if (router.canDismiss()) router.dismissTo('/');
    else router.navigate('/');
  });

  useEffect(() => notifications.onResponse(handleResponse), [notifications]);
}
