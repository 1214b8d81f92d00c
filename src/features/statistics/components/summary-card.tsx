import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useToday } from '@/shared/account';
import { Card, PeriodNavigator, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import type { RangeNavigation } from '../hooks';
import { formatCompactDuration, formatRangeTitle } from '../labels';
import type { PeriodSummary } from '../summary';
import { ChangePill } from './change-pill';

/** Below this window width, divided by the font scale, the change moves under the total. */
const MIN_WIDTH_FOR_TWO_COLUMNS = 370;

interface SummaryCardProps {
  navigation: RangeNavigation;
  summary: PeriodSummary;
  /** The chart. */
  children: ReactNode;
}

export function SummaryCard({ navigation, summary, children }: SummaryCardProps): ReactElement {
  const localization = useLocalization();
  const { t, formatDuration } = localization;
  const { range, isCurrent, hasPrevious, moveRange } = navigation;
  const today = useToday().localDate;
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_WIDTH_FOR_TWO_COLUMNS;
  const total = formatDuration(summary.totalSec);
  const comparison = t('statistics.comparison', {
    duration: formatCompactDuration(summary.previousTotalSec, localization),
    period: t(`statistics.${range.period}${isCurrent ? 'Last' : 'Before'}`),
  });

  return (
    <Card>
      <PeriodNavigator
        title={formatRangeTitle(range, today, localization)}
        previousLabel={t('statistics.previousPeriod')}
        nextLabel={t('statistics.nextPeriod')}
        hasPrevious={hasPrevious}
        hasNext={!isCurrent}
        onPrevious={() => moveRange(-1)}
        onNext={() => moveRange(1)}
      />
      <View style={[styles.figures, !isStacked && styles.columns]}>
        <View accessible role="group" aria-label={`${t('statistics.totalFocus')}: ${total}`}>
          <Text variant="caption" color="textSecondary">
            {t('statistics.totalFocus')}
          </Text>
          <Text variant="display" maxFontSizeMultiplier={1.3}>
            {total}
          </Text>
        </View>
        <View style={isStacked ? styles.changeRow : styles.changeColumn}>
          <ChangePill changePercent={summary.changePercent} />
          <Text variant="caption" color="textSecondary" align={isStacked ? 'left' : 'right'}>
            {comparison}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.xs, marginBottom: spacing.sm },
  columns: { flexDirection: 'row', columnGap: spacing.lg, minHeight: 68 },
  changeColumn: { flex: 1, alignItems: 'flex-end', gap: spacing.xs, paddingTop: 2 },
  changeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
