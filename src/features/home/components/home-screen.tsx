import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FriendsNowCard } from '@/features/friends';
import { NoticeBell } from '@/features/notices';
import { ModeSwitcher, RunSummarySheet, useSelectedPlan } from '@/features/presets';
import { SyncBanner } from '@/features/sync';
import { PHASE_TONES, useTimerState } from '@/features/timer';
import { useAccountScope } from '@/shared/account';
import { Glow, Screen } from '@/shared/components';
import { spacing, useTheme } from '@/shared/theme';

import { getPhaseKind } from '../timer-display';
import { useBlockToasts } from '../use-block-toasts';
import { RecoveryBanner } from './recovery-banner';
import { TimerControls } from './timer-controls';
import { TimerDial } from './timer-dial';
import { TodayCard } from './today-card';
import { ToneCrossFade } from './tone-cross-fade';

/** A stronger light glow would take the phase label under a contrast of 4.5. */
const GLOW_INTENSITIES = { light: 0.04, dark: 0.18 };
/** The dial gets smaller than this only to make room for a banner. */
const MIN_DIAL_AREA_HEIGHT = 216;

export function HomeScreen(): ReactElement {
  const { queryClient } = useAccountScope();
  const { scheme } = useTheme();
  const plan = useSelectedPlan();
  const state = useTimerState();
  useBlockToasts();

  return (
    <Screen
      header={
        <View style={styles.header}>
          <ModeSwitcher />
          <NoticeBell />
        </View>
      }
      background={
        <ToneCrossFade
          tone={PHASE_TONES[getPhaseKind(state)]}
          renderLayer={({ color }) =>
            state.status === 'running' && (
              <Glow color={color} intensity={GLOW_INTENSITIES[scheme]} />
            )
          }
        />
      }
      onRefresh={() => queryClient.invalidateQueries()}
    >
      {/* The banners scroll: pinned, they would cover the timer on a small phone with large text. */}
      <View style={styles.dialArea}>
        <RecoveryBanner />
        <SyncBanner />
        <TimerDial plan={plan} />
      </View>
      <TimerControls plan={plan} />
      <TodayCard />
      <FriendsNowCard />
      <RunSummarySheet />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  dialArea: { flexGrow: 1, minHeight: MIN_DIAL_AREA_HEIGHT, gap: spacing.sm },
});
