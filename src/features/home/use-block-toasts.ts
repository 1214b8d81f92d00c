import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { measureSessionsSec } from '@/features/history';
import { useTimer } from '@/features/timer';
import { useToast } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

/** Reports a block that the user ended early, and a recovered one while Home's banner is hidden. */
export function useBlockToasts(): void {
  const { t, formatDuration, formatMinutes } = useLocalization();
  const { showToast } = useToast();
  const timer = useTimer();
  const isHomeFocused = useIsFocused();

  useEffect(
    () =>
      timer.onTransition(({ event, sessions, hasDiscardedBlock }) => {
        if (hasDiscardedBlock) showToast({ message: t('timer.blockDiscarded') });
        if (sessions.length === 0) return;
        const focusSec = measureSessionsSec(sessions);
        if (event.type === 'stop') {
          const message = t('timer.blockSaved', { duration: formatDuration(focusSec) });
          showToast({ message, tone: 'success' });
        }
        if (event.type === 'reopen' && !isHomeFocused) {
          const message = t('timer.recovered', { duration: formatMinutes(focusSec) });
          showToast({ message, tone: 'success' });
        }
      }),
    [timer, showToast, t, formatDuration, formatMinutes, isHomeFocused],
  );
}
