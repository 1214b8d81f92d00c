import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, motion, useTheme, type Tone } from '@/shared/theme';

interface ProgressBarProps {
  /** From 0 to 1; a value outside that range is clamped. */
  progress: number;
  /** The accessibility label. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone = 'work' }: ProgressBarProps): ReactElement {
  const { color } = useTheme().tones[tone];
  const styles = useStyles();
  const percent = Math.min(1, Math.max(0, progress)) * 100;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: motion.slowMs }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.capsule,
    backgroundColor: colors.field,
  },
  fill: { height: '100%', borderRadius: radius.capsule },
}));
