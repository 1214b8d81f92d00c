import { useEffect, useEffectEvent, useId, useState } from 'react';
import { create } from 'zustand';

import { motion } from '@/shared/theme';

/** Time for iOS to remove the modal's view controller after the `Modal` unmounts. */
const NATIVE_DISMISSAL_MS = 60;

type SheetPhase = 'open' | 'exiting' | 'dismissing' | 'closed';

const useSheetQueue = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/**
 * Queues the sheet while `isQueued`, and returns whether it is first. iOS refuses to present a
 * `Modal` while another is presented, and React Native never retries.
 */
function useIsFirstInQueue(isQueued: boolean): boolean {
  const sheetId = useId();

  useEffect(() => {
    if (!isQueued) return undefined;
    useSheetQueue.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      useSheetQueue.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((queuedId) => queuedId !== sheetId),
      }));
  }, [isQueued, sheetId]);

  return useSheetQueue(({ sheetIds }) => sheetIds[0] === sheetId);
}

/**
 * Returns whether the sheet's `Modal` is mounted: while `isOpen` and for the exit animation, once
 * every sheet that opened earlier is gone.
 */
export function useSheetPresence(isOpen: boolean, onClosed?: () => void): boolean {
  const [phase, setPhase] = useState<SheetPhase>('closed');
  if (isOpen && phase !== 'open') setPhase('open');
  if (!isOpen && phase === 'open') setPhase('exiting');

  const isFirstInQueue = useIsFirstInQueue(phase !== 'closed');
  const notifyClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    if (isOpen || !(phase === 'exiting' || phase === 'dismissing')) return undefined;
    const timeout =
      phase === 'exiting'
        ? setTimeout(() => setPhase('dismissing'), motion.normalMs)
        : setTimeout(() => {
            setPhase('closed');
            notifyClosed();
          }, NATIVE_DISMISSAL_MS);
    return () => clearTimeout(timeout);
  }, [isOpen, phase]);

  return isFirstInQueue && (phase === 'open' || phase === 'exiting');
}
