import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/shared/i18n';
import { radius, spacing } from '@/shared/theme';
import { useLoadStatus } from '@/shared/use-load-status';

import { ErrorState } from './empty-state';
import { RowGroup } from './row-group';
import { Skeleton } from './skeleton';

const NAME_WIDTHS = ['46%', '62%', '38%', '54%', '42%'] as const;

/** Stands in for a list of people while `query` has no data to show: its error, or a skeleton. */
export function UserListFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useLocalization();
  const status = useLoadStatus(false, query);

  if (status !== 'loading') {
    const message = t(status === 'offline' ? 'errors.unreachable' : 'errors.unavailable');
    return <ErrorState message={message} onRetry={() => void query.refetch()} />;
  }
  return (
    <View accessible aria-busy aria-label={t('common.loading')}>
      <RowGroup>
        {NAME_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={44} height={44} borderRadius={radius.capsule} />
            <View style={styles.lines}>
              <Skeleton width={width} height={14} />
              <Skeleton width="28%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 11 },
  lines: { flex: 1, gap: spacing.sm },
});
