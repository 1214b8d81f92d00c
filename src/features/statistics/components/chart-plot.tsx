import { memo, useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';

import { motion, useTheme } from '@/shared/theme';

import type { Axis } from '../axis';
import type { Bucket } from '../buckets';
import { BASELINE_Y, getColumnCenterX, getValueY, GOAL_LINE_STROKE } from './chart-layout';

const BAR_TO_COLUMN_RATIO = 0.68;
const MAX_BAR_WIDTH = 40;
const MAX_BAR_RADIUS = 8;
const EMPTY_BAR_HEIGHT = 3;
const MIN_BAR_HEIGHT = 5;
/** The selection line starts behind the tooltip. */
const SELECTION_LINE_TOP = 20;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface BarProps {
  x: number;
  width: number;
  height: number;
  color: string;
}

/** Grows from the baseline when it mounts, and from its last height when that changes. */
const Bar = memo(function Bar({ x, width, height, color }: BarProps): ReactElement {
  const animatedHeight = useSharedValue(0);
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    animatedHeight.set(withTiming(height, { duration: motion.slowMs, easing }));
  }, [animatedHeight, height]);
  const animatedProps = useAnimatedProps(() => ({
    y: BASELINE_Y - animatedHeight.get(),
    height: animatedHeight.get(),
  }));

  const radius = Math.min(MAX_BAR_RADIUS, width / 2, height / 2);
  return (
    <AnimatedRect x={x} width={width} rx={radius} fill={color} animatedProps={animatedProps} />
  );
});

interface ChartPlotProps {
  width: number;
  buckets: Bucket[];
  axis: Axis;
  goalSec?: number;
  selectedIndex: number | null;
}

export function ChartPlot({
  width,
  buckets,
  axis,
  goalSec,
  selectedIndex,
}: ChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const barWidth = Math.min(MAX_BAR_WIDTH, (width / buckets.length) * BAR_TO_COLUMN_RATIO);
  const selectedX = getColumnCenterX(selectedIndex ?? 0, buckets.length, width);

  function getHorizontalLine(valueSec: number): { x2: number; y1: number; y2: number } {
    const y = getValueY(valueSec, axis);
    return { x2: width, y1: y, y2: y };
  }

  function getBarProps({ focusSec }: Bucket, index: number): BarProps {
    const x = getColumnCenterX(index, buckets.length, width) - barWidth / 2;
    if (focusSec === 0) {
      return { x, width: barWidth, height: EMPTY_BAR_HEIGHT, color: colors.field };
    }
    const height = Math.max(MIN_BAR_HEIGHT, BASELINE_Y - getValueY(focusSec, axis));
    const color = index === selectedIndex ? colors.work : colors.chartBar;
    return { x, width: barWidth, height, color };
  }

  return (
    <Svg aria-hidden width={width} height={BASELINE_Y + 1}>
      {axis.ticksSec.map((tickSec) => (
        <Line key={tickSec} {...getHorizontalLine(tickSec)} stroke={colors.separator} />
      ))}
      {goalSec !== undefined && (
        <Line {...getHorizontalLine(goalSec)} {...GOAL_LINE_STROKE} stroke={colors.success} />
      )}
      {selectedIndex !== null && (
        <Line
          x1={selectedX}
          x2={selectedX}
          y1={SELECTION_LINE_TOP}
          y2={BASELINE_Y}
          stroke={colors.text}
          strokeOpacity={0.35}
          strokeWidth={1.5}
        />
      )}
      {buckets.map((bucket, index) => (
        <Bar key={index} {...getBarProps(bucket, index)} />
      ))}
    </Svg>
  );
}
