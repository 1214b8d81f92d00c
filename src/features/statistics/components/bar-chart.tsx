import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAdapters } from '@/shared/adapters';
import type { StatsPeriod } from '@/shared/api';
import { Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { createThemedStyles } from '@/shared/theme';

import { createAxis } from '../axis';
import { findBestIndex, getMaxFocusSec, type Bucket } from '../buckets';
import { createBarLabels } from '../labels';
import { ChartColumns } from './chart-columns';
import {
  BASELINE_Y,
  getColumnCenterX,
  LABEL_ROW_HEIGHT,
  MAX_CHART_FONT_SCALE,
} from './chart-layout';
import { ChartLegend } from './chart-legend';
import { ChartPlot } from './chart-plot';
import { ChartTooltip } from './chart-tooltip';
import { ValueAxis } from './value-axis';

interface BarChartProps {
  period: StatsPeriod;
  buckets: Bucket[];
  /** Draws the goal line. */
  goalSec?: number;
  /** Whether the buckets include today. It selects the text of an empty chart. */
  isCurrent: boolean;
}

/** The selection starts on the best bar and survives new data. A new `key` resets it. */
export function BarChart({ period, buckets, goalSec, isCurrent }: BarChartProps): ReactElement {
  const localization = useLocalization();
  const { haptics } = useAdapters();
  const styles = useStyles();
  const [plotWidth, setPlotWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const bestIndex = findBestIndex(buckets);
  if (selectedIndex === null && bestIndex !== null) setSelectedIndex(bestIndex);

  const axis = createAxis(Math.max(getMaxFocusSec(buckets), goalSec ?? 0));
  const labels = useMemo(
    () => buckets.map((bucket, index) => createBarLabels(period, bucket, index, localization)),
    [period, buckets, localization],
  );
  const selectedLabels = selectedIndex === null ? undefined : labels[selectedIndex];

  function selectBar(index: number): void {
    if (index === selectedIndex) return;
    haptics.trigger('selection');
    setSelectedIndex(index);
  }

  return (
    <View>
      <View style={styles.chart}>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        >
          <ChartPlot
            width={plotWidth}
            buckets={buckets}
            axis={axis}
            goalSec={goalSec}
            selectedIndex={selectedIndex}
          />
          <ChartColumns
            width={plotWidth}
            labels={labels}
            selectedIndex={selectedIndex}
            onSelect={selectBar}
          />
          {bestIndex === null && (
            <View style={styles.empty}>
              <Text
                variant="captionStrong"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
                style={styles.emptyText}
              >
                {localization.t(isCurrent ? 'statistics.emptyTitle' : 'statistics.emptyPast')}
              </Text>
            </View>
          )}
        </View>
        <ValueAxis axis={axis} />
        {selectedIndex !== null && selectedLabels && (
          <ChartTooltip
            text={`${selectedLabels.name} · ${selectedLabels.value}`}
            anchorX={getColumnCenterX(selectedIndex, buckets.length, plotWidth)}
          />
        )}
      </View>
      <ChartLegend period={period} goalSec={goalSec} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  chart: { flexDirection: 'row', gap: spacing.sm, height: BASELINE_Y + LABEL_ROW_HEIGHT },
  plot: { flex: 1 },
  empty: {
    position: 'absolute',
    inset: 0,
    top: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  emptyText: {
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.field,
  },
}));
