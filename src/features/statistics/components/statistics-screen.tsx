import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { useHistory } from '@/features/history';
import { SyncBanner } from '@/features/sync';
import { EmptyState, Screen, SegmentedControl } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import { useEarliestDate, useRangeNavigation } from '../hooks';
import { PERIODS, shiftRange } from '../period';
import { DayReport } from './day-report';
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
          <EmptyState
            illustration="statistics"
            title={t('statistics.emptyTitle')}
            text={t('statistics.emptyText')}
            action={{
              label: t('statistics.startFocusing'),
              icon: Timer,
              onPress: () => router.navigate('/'),
            }}
          />
        )}
      </TotalsBoundary>
    </Screen>
  );
}
