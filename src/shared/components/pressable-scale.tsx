import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useAdapters } from '@/shared/adapters';
import { DISABLED_OPACITY, motion } from '@/shared/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.8;

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'disabled'> {
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
  /** Blocks presses like `isDisabled`, without the dimming. */
  isBusy?: boolean;
  haptic?: 'press' | 'selection';
}

/** The base of every control: it shrinks and dims while pressed, and gives a haptic on a press. */
export function PressableScale({
  style,
  isDisabled = false,
  isBusy = false,
  haptic = 'press',
  onPress,
  onPressIn,
  onPressOut,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const { haptics } = useAdapters();
  const pressProgress = useSharedValue(0);
  const restingOpacity = isDisabled ? DISABLED_OPACITY : 1;

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, motion.pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      aria-busy={isBusy}
      {...pressableProps}
      disabled={isDisabled || isBusy}
      style={[style, animatedStyle]}
      onPressIn={(event) => {
        pressProgress.set(withTiming(1, { duration: motion.fastMs }));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withTiming(0, { duration: motion.normalMs }));
        onPressOut?.(event);
      }}
      onPress={(event) => {
        haptics.trigger(haptic);
        onPress?.(event);
      }}
    />
  );
}
