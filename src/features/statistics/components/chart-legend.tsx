import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { StatsPeriod } from '@/shared/api';
import { Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { createThemedStyles, useTheme } from '@/shared/theme';

import { BUCKET_UNITS } from '../buckets';
import { formatCompactDuration } from '../labels';
import { GOAL_LINE_STROKE, LEGEND_ROW_HEIGHT } from './chart-layout';

interface ChartLegendProps {
  period: StatsPeriod;
  goalSec?: number;
}

export function ChartLegend({ period, goalSec }: ChartLegendProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.legend}>
      <View style={styles.item}>
        <View style={styles.swatch} />
        <Text variant="micro" color="textSecondary">
          {t(`statistics.${BUCKET_UNITS[period]}Legend`)}
        </Text>
      </View>
      {goalSec !== undefined && (
        <View style={styles.item}>
          <Svg aria-hidden width={20} height={2}>
            <Line x2={20} y1={1} y2={1} {...GOAL_LINE_STROKE} stroke={colors.success} />
          </Svg>
          <Text variant="micro" color="textSecondary">
            {t('statistics.goalLegend', { duration: formatCompactDuration(goalSec, localization) })}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    minHeight: LEGEND_ROW_HEIGHT,
    paddingTop: 7,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3, backgroundColor: colors.chartBar },
}));
