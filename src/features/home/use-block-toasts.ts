import { useEffect } from 'react';

import { measureSessionsSec } from '@/features/history';
import { useTimer } from '@/features/timer';
import { useToast } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

/** Says what became of a block that the user ended early. */
export function useBlockToasts(): void {
  const { t, formatDuration } = useLocalization();
  const { showToast } = useToast();
  const timer = useTimer();

  useEffect(
    () =>
      timer.onTransition(({ event, sessions, hasDiscardedBlock }) => {
        if (hasDiscardedBlock) showToast({ message: t('timer.blockDiscarded') });
        if (event.type === 'stop' && sessions.length > 0) {
          const duration = formatDuration(measureSessionsSec(sessions));
          showToast({ message: t('timer.blockSaved', { duration }), tone: 'success' });
        }
      }),
    [timer, showToast, t, formatDuration],
  );
}
