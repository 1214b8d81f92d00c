import CirclePause from 'lucide-react-native/icons/circle-pause';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useTimer } from '@/features/timer';
import { Banner } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

export function RecoveryBanner(): ReactElement | null {
  const { t, formatMinutes } = useLocalization();
  const timer = useTimer();
  const recovery = useStore(timer.store, (snapshot) => snapshot.recovery);
  if (!recovery) return null;

  function dismissBanner(): void {
    timer.dismissRecovery();
  }

  if (recovery.type === 'blockSaved') {
    const text = t('timer.recovered', { duration: formatMinutes(recovery.focusSec) });
    return <Banner tone="success" text={text} onDismiss={dismissBanner} />;
  }
  return (
    <Banner
      tone="info"
      icon={recovery.type === 'pauseRestored' ? CirclePause : Timer}
      text={t(`timer.${recovery.type}`)}
      onDismiss={dismissBanner}
    />
  );
}
