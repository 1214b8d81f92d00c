import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components';
import { createThemedStyles } from '@/shared/theme';

import { MAX_CHART_FONT_SCALE } from './chart-layout';

interface ChartTooltipProps {
  text: string;
  /** The center of the selected bar. */
  anchorX: number;
}

/**
 * Sits above the plot, where neither a bar nor the finger covers it. The spacer before it shrinks
 * to keep it inside the chart. Screen readers get the same value from the bar's own label.
 */
export function ChartTooltip({ text, anchorX }: ChartTooltipProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  return (
    <View aria-hidden style={[styles.row, width === 0 && styles.unmeasured]}>
      <View style={[styles.spacer, { width: Math.max(0, anchorX - width / 2) }]} />
      <View
        style={styles.bubble}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Text variant="captionStrong" color="card" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  unmeasured: { opacity: 0 },
  spacer: { flexShrink: 1 },
  bubble: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colors.text,
  },
}));
