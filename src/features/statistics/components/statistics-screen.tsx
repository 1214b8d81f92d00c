import type { ReactElement } from 'react';

import { useHistory } from '@/features/history';
import { SyncBanner } from '@/features/sync';
import { Screen, SegmentedControl } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import { useEarliestDate, useRangeNavigation } from '../hooks';
import { PERIODS, shiftRange } from '../period';
import { DayReport } from './day-report';
import { NoHistoryState } from './no-history-state';
import { RangeReport } from './range-report';
import { ReportSkeleton } from './report-skeleton';
import { TodayButton } from './today-button';
import { TotalsBoundary } from './totals-boundary';

export function StatisticsScreen(): ReactElement {
  const { t } = useLocalization();
  const history = useHistory();
  const hasHistory = useEarliestDate() !== undefined;
  const navigation = useRangeNavigation();
  const { range, isCurrent, showPeriod } = navigation;
  const Report = range.period === 'day' ? DayReport : RangeReport;

  return (
    <Screen
      title={t('statistics.title')}
      action={!isCurrent && <TodayButton onPress={() => showPeriod(range.period)} />}
      banner={<SyncBanner />}
      onRefresh={() => history.refreshScreens()}
    >
      <SegmentedControl
        label={t('statistics.period')}
        options={PERIODS.map((period) => ({ value: period, label: t(`statistics.${period}`) }))}
        value={range.period}
        onChange={showPeriod}
      />
      <TotalsBoundary fromDate={shiftRange(range, -1).start} skeleton={<ReportSkeleton />}>
        {hasHistory ? (
          <Report navigation={navigation} />
        ) : (
          <NoHistoryState illustration="statistics" text={t('statistics.emptyText')} />
        )}
      </TotalsBoundary>
    </Screen>
  );
}
