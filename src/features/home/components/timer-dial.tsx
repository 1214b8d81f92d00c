import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PHASE_TONES, useTimer, useTimerState, type PhaseTone, type Plan } from '@/features/timer';
import { useToday } from '@/shared/account';
import { Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { fontFamilies, radius, spacing, useTheme } from '@/shared/theme';

import {
  formatCountdown,
  getCountdown,
  getCyclePosition,
  getPhaseKind,
  type CyclePosition,
} from '../timer-display';
import { TimerRing } from './timer-ring';

const MIN_DIAMETER = 192;
const MAX_DIAMETER = 296;

/** The ring and its labels. It takes the height that the rest of Home leaves. */
export function TimerDial({ plan }: { plan: Plan }): ReactElement {
  const { t, formatTime } = useLocalization();
  const { timeZone } = useToday();
  const state = useTimerState();
  const [diameter, setDiameter] = useState(MIN_DIAMETER);
  const kind = getPhaseKind(state);
  const tone = PHASE_TONES[kind];
  const position = getCyclePosition(state, plan);
  const positionLabel = t('timer.blockPosition', {
    number: position.blockNumber,
    total: position.blockCount,
  });
  const isReady = state.status === 'idle' || state.status === 'waiting';
  // With large text, the labels grow no more than the ring around them has.
  const labelScale = Math.max(1, diameter / MIN_DIAMETER);

  function getCaption(): string {
    if (state.status === 'paused') return t('timer.paused');
    if (state.status !== 'running') return positionLabel;
    return t('timer.endsAt', { time: formatTime(state.phaseEndsAtSec * 1000, timeZone) });
  }

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setDiameter(Math.floor(Math.min(layout.width, layout.height, MAX_DIAMETER)))
      }
    >
      <View style={[styles.dial, { width: diameter, height: diameter }]}>
        <TimerRing plan={plan} tone={tone} />
        <Text variant="bodyStrong" color={tone} maxFontSizeMultiplier={labelScale}>
          {t(isReady ? 'timer.ready' : `timer.${kind}`)}
        </Text>
        <TimerDigits plan={plan} diameter={diameter} />
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={labelScale}>
          {getCaption()}
        </Text>
        <CycleDots dots={position.dots} tone={tone} label={positionLabel} />
      </View>
    </View>
  );
}

/** The only component that renders on every tick. */
function TimerDigits({ plan, diameter }: { plan: Plan; diameter: number }): ReactElement {
  const { state, nowSec } = useStore(useTimer().store);
  const { remainingSec, lengthSec } = getCountdown(state, plan, nowSec);
  const fontSize = Math.round(diameter * (lengthSec >= 100 * 60 ? 0.185 : 0.22));
  return (
    <Text
      role="timer"
      isTabular
      allowFontScaling={false}
      color={state.status === 'paused' ? 'textSecondary' : 'text'}
      style={[styles.digits, { fontSize, lineHeight: Math.round(fontSize * 1.22) }]}
    >
      {formatCountdown(remainingSec)}
    </Text>
  );
}

interface CycleDotsProps {
  dots: CyclePosition['dots'];
  tone: PhaseTone;
  label: string;
}

function CycleDots({ dots, tone, label }: CycleDotsProps): ReactElement {
  const { colors } = useTheme();
  const size = dots.length > 6 ? 5 : 8;
  return (
    <View accessible role="img" aria-label={label} style={[styles.dots, { gap: size - 2 }]}>
      {dots.map((dot, index) => (
        <View
          key={index}
          style={{
            width: dot === 'current' ? size * 2.75 : size,
            height: size,
            borderRadius: radius.capsule,
            backgroundColor: colors[dot === 'upcoming' ? 'textSecondary' : tone],
            opacity: dot === 'upcoming' ? 0.35 : 1,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_DIAMETER, alignItems: 'center', justifyContent: 'center' },
  dial: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  digits: { fontFamily: fontFamilies.bold, letterSpacing: -1.5 },
  dots: { flexDirection: 'row', marginTop: spacing.md },
});
