import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTimer, type PhaseTone, type Plan, type TimerService } from '@/features/timer';
import { motion, useTheme, type ToneColors } from '@/shared/theme';

import { getCountdown } from '../timer-display';
import { ToneCrossFade } from './tone-cross-fade';

// The ring is drawn in a 100 × 100 box.
const STROKE_WIDTH = 5.6;
const RADIUS = 50 - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PATH = `M50 ${50 - RADIUS}a${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS}a${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`;
/** A smaller step moves the arc by about a point, so animating it would only cost battery. */
const MIN_ANIMATED_STEP = 0.002;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function createTickPath(tickCount: number, innerRadius: number): string {
  return Array.from({ length: tickCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / tickCount;
    const [x, y] = [Math.sin(angle), Math.cos(angle)];
    return `M${50 + x * innerRadius} ${50 + y * innerRadius}L${50 + x * 40} ${50 + y * 40}`;
  }).join('');
}

const MINUTE_TICKS = createTickPath(60, 38.8);
const FIVE_MINUTE_TICKS = createTickPath(12, 37.2);

function getRemainingFraction(timer: TimerService, plan: Plan): number {
  const { state, nowSec } = timer.store.getState();
  const { remainingSec, lengthSec } = getCountdown(state, plan, nowSec);
  return remainingSec / lengthSec;
}

/** Follows the timer through a shared value, so a tick does not render this component. */
export function TimerRing({ plan, tone }: { plan: Plan; tone: PhaseTone }): ReactElement {
  const { colors } = useTheme();
  const timer = useTimer();
  const fraction = useSharedValue(getRemainingFraction(timer, plan));

  useEffect(() => {
    let previousFraction = -1;
    function updateFraction(): void {
      const nextFraction = getRemainingFraction(timer, plan);
      if (nextFraction === previousFraction) return;
      const isVisibleStep = Math.abs(nextFraction - previousFraction) >= MIN_ANIMATED_STEP;
      previousFraction = nextFraction;
      fraction.set(
        isVisibleStep ? withTiming(nextFraction, { duration: motion.slowMs }) : nextFraction,
      );
    }
    updateFraction();
    return timer.store.subscribe(updateFraction);
  }, [timer, plan, fraction]);

  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${fraction.get() * 360}deg` }],
  }));

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path d={MINUTE_TICKS} stroke={colors.textSecondary} strokeWidth={0.35} opacity={0.4} />
        <Path d={FIVE_MINUTE_TICKS} stroke={colors.textSecondary} strokeWidth={0.5} opacity={0.5} />
      </Svg>
      <ToneCrossFade
        tone={tone}
        renderLayer={(toneColors) => <Arc {...toneColors} fraction={fraction} />}
      />
      <Animated.View style={[StyleSheet.absoluteFill, knobStyle]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Circle cx={50} cy={50 - RADIUS} r={1.5} fill={colors.background} />
        </Svg>
      </Animated.View>
    </View>
  );
}

function Arc({ color, fraction }: ToneColors & { fraction: SharedValue<number> }): ReactElement {
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none">
      <Path d={RING_PATH} stroke={color} strokeWidth={STROKE_WIDTH} opacity={0.16} />
      <AnimatedPath
        d={RING_PATH}
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}
