import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, RowGroup, Skeleton } from '@/shared/components';
import { radius, spacing } from '@/shared/theme';

import { DAYS_PER_WEEK } from '../month-grid';
import { SESSION_ROW_HEIGHT } from './session-row';

const WEEK_COUNT = 5;
const MODE_WIDTHS = [96, 64];

export function SessionsSkeleton(): ReactElement {
  return (
    <RowGroup>
      {MODE_WIDTHS.map((modeWidth) => (
        <View key={modeWidth} style={[styles.row, styles.session]}>
          <Skeleton height={16} width={44} />
          <Skeleton height={16} width={modeWidth} />
          <Skeleton height={16} width={56} style={styles.duration} />
        </View>
      ))}
    </RowGroup>
  );
}

export function CalendarSkeleton(): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <Skeleton height={72} borderRadius={radius.card} style={styles.cell} />
        <Skeleton height={72} borderRadius={radius.card} style={styles.cell} />
      </View>
      <Card style={styles.month}>
        <Skeleton height={20} width={120} style={styles.title} />
        {Array.from({ length: WEEK_COUNT }, (_, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) => (
              <Skeleton key={weekdayIndex} height={40} style={styles.cell} />
            ))}
          </View>
        ))}
      </Card>
      <SessionsSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  session: { alignItems: 'center', height: SESSION_ROW_HEIGHT },
  duration: { marginLeft: 'auto' },
  month: { gap: 6 },
  title: { alignSelf: 'center', marginBottom: spacing.xxl },
  week: { flexDirection: 'row', gap: 6 },
  cell: { flex: 1 },
});
