import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, type ReactElement } from 'react';

import { useDailyTotals } from '@/features/history';
import { StatTile, TileGrid } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import { BUCKET_UNITS, createDateBuckets, getMaxFocusSec } from '../buckets';
import { useGoalSec, usePeriodSummary, type RangeNavigation } from '../hooks';
import { MISSING_VALUE } from '../labels';
import { AverageTile } from './average-tile';
import { BarChart } from './bar-chart';
import { SummaryCard } from './summary-card';

/** Week, Month, Year and 5 Years, which need only the daily totals. */
export function RangeReport({ navigation }: { navigation: RangeNavigation }): ReactElement {
  const { t, formatDuration, formatNumber } = useLocalization();
  const { range, isCurrent } = navigation;
  const totals = useDailyTotals();
  const goalSec = useGoalSec();
  const summary = usePeriodSummary(range);
  const buckets = useMemo(() => createDateBuckets(totals, range), [totals, range]);
  const unit = BUCKET_UNITS[range.period];
  const bestSec = getMaxFocusSec(buckets);

  function formatDayCount(count: number): string {
    return unit === 'day'
      ? t('statistics.dayFraction', { days: count, elapsedDays: summary.elapsedDayCount })
      : t('statistics.dayCount', { count, days: formatNumber(count) });
  }

  return (
    <>
      <SummaryCard navigation={navigation} summary={summary}>
        <BarChart
          key={`${range.period}/${range.start}`}
          period={range.period}
          buckets={buckets}
          goalSec={unit === 'day' ? goalSec : undefined}
          isCurrent={isCurrent}
        />
      </SummaryCard>
      <TileGrid>
        <AverageTile summary={summary} />
        <StatTile
          icon={Trophy}
          tone="streak"
          label={t(`statistics.${unit}Best`)}
          value={bestSec > 0 ? formatDuration(bestSec) : MISSING_VALUE}
        />
        <StatTile
          icon={Target}
          tone="success"
          label={t('statistics.goalReached')}
          value={formatDayCount(summary.goalDayCount)}
        />
        <StatTile
          icon={CalendarCheck}
          tone="info"
          label={t('statistics.activeDays')}
          value={formatDayCount(summary.activeDayCount)}
        />
      </TileGrid>
    </>
  );
}
