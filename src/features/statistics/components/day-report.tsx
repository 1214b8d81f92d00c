import ListChecks from 'lucide-react-native/icons/list-checks';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatTile, TileGrid } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { createHourBuckets, findBestIndex } from '../buckets';
import { useDayDetail, useGoalSec, usePeriodSummary, type RangeNavigation } from '../hooks';
import { formatHour, MISSING_VALUE } from '../labels';
import { AverageTile } from './average-tile';
import { BarChart } from './bar-chart';
import { DayDetailNotice } from './day-detail-notice';
import { ChartSkeleton } from './report-skeleton';
import { SummaryCard } from './summary-card';

/** Day. Its total comes from the daily totals, and its hourly bars from the day's sessions. */
export function DayReport({ navigation }: { navigation: RangeNavigation }): ReactElement {
  const { t, formatNumber } = useLocalization();
  const { range, isCurrent } = navigation;
  const goalSec = useGoalSec();
  const summary = usePeriodSummary(range);
  const detail = useDayDetail(range.start);
  const { sessions, status } = detail;
  const buckets = useMemo(() => createHourBuckets(range.start, sessions), [range, sessions]);

  const hasFailed = status === 'offline' || status === 'failed';
  const hasChart = status === 'ready' || sessions.length > 0;
  // While a refresh is in flight, the figures of the known sessions stay.
  const hasFigures = hasChart && !hasFailed;
  const bestHour = hasFigures ? findBestIndex(buckets) : null;
  const goalPercent = formatNumber(Math.floor((summary.totalSec * 100) / goalSec));

  return (
    <>
      <SummaryCard navigation={navigation} summary={summary}>
        {hasChart && (
          <BarChart key={range.start} period="day" buckets={buckets} isCurrent={isCurrent} />
        )}
        {!hasChart && status === 'loading' && (
          <View accessible role="progressbar" aria-label={t('common.loading')}>
            <ChartSkeleton />
          </View>
        )}
        {hasFailed && (
          <View style={hasChart && styles.noticeUnderChart}>
            <DayDetailNotice detail={detail} />
          </View>
        )}
      </SummaryCard>
      <TileGrid>
        <AverageTile summary={summary} />
        <StatTile
          icon={Trophy}
          tone="streak"
          label={t('statistics.hourBest')}
          value={bestHour === null ? MISSING_VALUE : formatHour(bestHour)}
        />
        <StatTile
          icon={Target}
          tone="success"
          label={t('statistics.dailyGoal')}
          value={t('units.percent', { sign: '', value: goalPercent })}
        />
        <StatTile
          icon={ListChecks}
          tone="info"
          label={t('statistics.sessions')}
          value={hasFigures ? formatNumber(sessions.length) : MISSING_VALUE}
        />
      </TileGrid>
    </>
  );
}

const styles = StyleSheet.create({ noticeUnderChart: { marginTop: spacing.md } });
