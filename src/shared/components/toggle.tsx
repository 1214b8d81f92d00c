import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion, radius, sizes, useTheme } from '@/shared/theme';

import { PressableScale } from './pressable-scale';

const TRACK_WIDTH = 50;
const KNOB_SIZE = 26;
const KNOB_INSET = 2;
const KNOB_TRAVEL = TRACK_WIDTH - KNOB_SIZE - 2 * KNOB_INSET;

interface ToggleProps {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function Toggle({ label, value, onChange, isDisabled }: ToggleProps): ReactElement {
  const { toggleOff, toggleOn, white } = useTheme().colors;
  const progress = useDerivedValue(() => withTiming(value ? 1 : 0, { duration: motion.normalMs }));
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], [toggleOff, toggleOn]),
  }));
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * KNOB_TRAVEL }],
  }));

  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      haptic="selection"
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View style={[styles.knob, { backgroundColor: white }, knobStyle]} />
      </Animated.View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget },
  track: { width: TRACK_WIDTH, padding: KNOB_INSET, borderRadius: radius.capsule },
  knob: { width: KNOB_SIZE, height: KNOB_SIZE, borderRadius: radius.capsule },
});
