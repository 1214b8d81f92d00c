import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDailyTotals, useHasTotals, useTotalsRefresh } from '@/features/history';
import { useToday } from '@/shared/account';
import { ErrorState } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import type { LocalDate } from '@/shared/time';
import { useLoadStatus } from '@/shared/use-load-status';

import { selectRefreshPeriod } from '../period';

interface TotalsBoundaryProps {
  /** The first date that `children` read. Totals are refreshed from it onward. */
  fromDate: LocalDate;
  skeleton: ReactNode;
  children: ReactNode;
}

/** Keeps the totals fresh, and stands in for `children` while the device has none. */
export function TotalsBoundary({
  fromDate,
  skeleton,
  children,
}: TotalsBoundaryProps): ReactElement {
  const { t } = useLocalization();
  const today = useToday().localDate;
  const totals = useDailyTotals();
  const hasTotals = useHasTotals();
  const query = useTotalsRefresh(hasTotals ? selectRefreshPeriod(fromDate, today) : 'fiveYears');
  const status = useLoadStatus(hasTotals || Object.keys(totals).length > 0, query);

  if (status === 'ready') return <>{children}</>;
  if (status === 'loading') {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
        {skeleton}
      </View>
    );
  }
  return (
    <ErrorState
      message={t(status === 'offline' ? 'statistics.historyOffline' : 'statistics.historyFailed')}
      onRetry={() => void query.refetch()}
    />
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
