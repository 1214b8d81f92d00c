import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/shared/components';
import { spacing } from '@/shared/theme';

import type { BarLabels } from '../labels';
import { BASELINE_Y, getColumnIndex, MAX_CHART_FONT_SCALE } from './chart-layout';

const DRAG_THRESHOLD = 8;
const AXIS_LABEL_WIDTH = 44;

interface ChartColumnsProps {
  width: number;
  labels: BarLabels[];
  selectedIndex: number | null;
  onSelect(index: number): void;
}

/**
 * The touch layer over the plot. Each bar's target is its whole column, whatever its height. A
 * horizontal drag moves the selection, and a vertical one is left to the scroll view.
 */
export function ChartColumns({
  width,
  labels,
  selectedIndex,
  onSelect,
}: ChartColumnsProps): ReactElement {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onSelect(getColumnIndex(x, labels.length, width)));

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false} style={styles.columns}>
        {labels.map(({ axisLabel, fullName, value }, index) => (
          <Pressable
            key={fullName}
            role="button"
            aria-label={`${fullName}: ${value}`}
            aria-selected={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={styles.column}
          >
            {axisLabel !== null && (
              <Text
                variant={index === selectedIndex ? 'microStrong' : 'micro'}
                color={index === selectedIndex ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
                style={styles.axisLabel}
              >
                {axisLabel}
              </Text>
            )}
          </Pressable>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  columns: { position: 'absolute', inset: 0, flexDirection: 'row' },
  column: { flex: 1 },
  axisLabel: {
    position: 'absolute',
    top: BASELINE_Y + spacing.sm,
    left: '50%',
    width: AXIS_LABEL_WIDTH,
    marginLeft: -AXIS_LABEL_WIDTH / 2,
    pointerEvents: 'none',
  },
});
