import { useEffect, useEffectEvent, useState } from 'react';

import { motion } from '@/shared/theme';

/** Time for iOS to remove the modal's view controller after the `Modal` unmounts. */
const NATIVE_DISMISSAL_MS = 60;

type SheetPhase = 'open' | 'exiting' | 'dismissing' | 'closed';

/** Returns whether the sheet's `Modal` is mounted: while `isOpen`, and for the exit animation. */
export function useSheetPresence(isOpen: boolean, onClosed?: () => void): boolean {
  const [phase, setPhase] = useState<SheetPhase>('closed');
  if (isOpen && phase !== 'open') setPhase('open');
  if (!isOpen && phase === 'open') setPhase('exiting');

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

  return phase === 'open' || phase === 'exiting';
}
