import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useTheme } from '@/shared/theme';

const PARTICLE_COUNT = 22;
const DURATION_MS = 1300;
const PARTICLE_TONES = ['work', 'streak', 'shortBreak', 'longBreak'] as const;

/** Plays once on mount, from the center of its parent. Reduced motion skips to the empty end. */
export function ConfettiBurst(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.burst]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function Particle({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[PARTICLE_TONES[index % PARTICLE_TONES.length] ?? 'work'];
  const angle = Math.PI * (1 + index / (PARTICLE_COUNT - 1));
  const distance = 90 + 35 * (index % 3);
  const flightStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 6,
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() + 30 * progress.get() ** 4 },
      { rotate: `${(index % 5) * 140 * progress.get()}deg` },
    ],
  }));
  return <Animated.View style={[styles.particle, { backgroundColor }, flightStyle]} />;
}

const styles = StyleSheet.create({
  burst: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 7, height: 11, borderRadius: 3 },
});
