import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isInPhase, PHASE_TONES, useTimer, useTimerState, type Plan } from '@/features/timer';
import { IconButton, PressableScale, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { radius, sizes, spacing, useTheme } from '@/shared/theme';

import { getPhaseKind } from '../timer-display';
import { ToneCrossFade } from './tone-cross-fade';

const MAIN_COMMANDS = {
  idle: 'start',
  waiting: 'start',
  running: 'pause',
  paused: 'resume',
} as const;

export function TimerControls({ plan }: { plan: Plan }): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const timer = useTimer();
  const state = useTimerState();
  const type = MAIN_COMMANDS[state.status];
  const MainIcon = type === 'pause' ? Pause : Play;

  return (
    <View style={styles.controls}>
      <IconButton
        icon={Square}
        label={t('timer.stop')}
        size="large"
        isIconFilled
        isDisabled={state.status === 'idle'}
        onPress={() => timer.dispatch({ type: 'stop' })}
      />
      <PressableScale
        aria-label={t(`timer.${type}`)}
        onPress={() => timer.dispatch(type === 'start' ? { type, plan } : { type })}
        style={styles.mainButton}
      >
        <ToneCrossFade
          tone={PHASE_TONES[getPhaseKind(state)]}
          renderLayer={({ color }) => <View style={[styles.fill, { backgroundColor: color }]} />}
        />
        <View style={styles.mainLabel}>
          <MainIcon size={18} color={colors.onAccent} fill={colors.onAccent} />
          <Text variant="headline" color="onAccent" maxFontSizeMultiplier={1.3}>
            {t(`timer.${type}`)}
          </Text>
        </View>
      </PressableScale>
      <IconButton
        icon={SkipForward}
        label={t('timer.skip')}
        size="large"
        isIconFilled
        isDisabled={!isInPhase(state)}
        onPress={() => timer.dispatch({ type: 'skip' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.md,
    marginVertical: spacing.xs,
  },
  mainButton: { flexShrink: 1, width: 168, height: sizes.control, justifyContent: 'center' },
  fill: { flex: 1, borderRadius: radius.capsule },
  mainLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
