import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PHASE_TONES } from '@/features/timer';
import { useTheme } from '@/shared/theme';

import type { PlannedPhase } from '../describe-plan';

const MAX_PHASE_COUNT_FOR_WIDE_GAP = 15;

interface RunTimelineProps {
  phases: PlannedPhase[];
  height: number;
}

/** One bar per phase, as wide as the phase is long. */
export function RunTimeline({ phases, height }: RunTimelineProps): ReactElement {
  const { colors } = useTheme();
  const gap = phases.length > MAX_PHASE_COUNT_FOR_WIDE_GAP ? 2 : 3;
  return (
    <View aria-hidden style={[styles.timeline, { height, gap }]}>
      {phases.map(({ kind, lengthSec }, index) => (
        <View
          key={index}
          style={[styles.bar, { flexGrow: lengthSec, backgroundColor: colors[PHASE_TONES[kind]] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row' },
  bar: { flexBasis: 2, borderRadius: 6 },
});
