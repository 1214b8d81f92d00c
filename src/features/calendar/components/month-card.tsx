import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDailyTotals } from '@/features/history';
import {
  getPeriodRange,
  listDates,
  shiftRange,
  useEarliestDate,
  useGoalSec,
  type PeriodRange,
} from '@/features/statistics';
import { useToday } from '@/shared/account';
import { Card, PeriodNavigator, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import type { LocalDate } from '@/shared/time';

import { listWeeks, selectInitialDate } from '../month-grid';
import { DayCell } from './day-cell';
import { ShadeLegend } from './shade-legend';

/** Below this window width, the card spans the window so that each day stays 44 points wide. */
const MIN_WIDTH_FOR_INSET_CARD = 360;

interface MonthCardProps {
  month: PeriodRange;
  selectedDate: LocalDate;
  /** The arrows call it too, with a date of the adjacent month. */
  onSelect(localDate: LocalDate): void;
}

export function MonthCard({ month, selectedDate, onSelect }: MonthCardProps): ReactElement {
  const { t, formatDate } = useLocalization();
  const today = useToday().localDate;
  const totals = useDailyTotals();
  const goalSec = useGoalSec();
  const earliestDate = useEarliestDate();
  const isEdgeToEdge = useWindowDimensions().width < MIN_WIDTH_FOR_INSET_CARD;

  function moveMonth(offset: number): void {
    onSelect(selectInitialDate(shiftRange(month, offset), totals, today));
  }

  return (
    <Card style={isEdgeToEdge && styles.edgeToEdge}>
      <PeriodNavigator
        title={formatDate(month.start, 'monthAndYear')}
        previousLabel={t('calendar.previousMonth')}
        nextLabel={t('calendar.nextMonth')}
        hasPrevious={earliestDate !== undefined && earliestDate < month.start}
        hasNext={month.end <= today}
        onPrevious={() => moveMonth(-1)}
        onNext={() => moveMonth(1)}
      />
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {listDates(getPeriodRange('week', month.start)).map((localDate) => (
          <Text
            key={localDate}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.cell}
          >
            {formatDate(localDate, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {listWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((localDate, weekdayIndex) => (
            <View key={weekdayIndex} style={styles.cell}>
              {localDate && (
                <DayCell
                  localDate={localDate}
                  today={today}
                  focusSec={totals[localDate] ?? 0}
                  goalSec={goalSec}
                  isSelected={localDate === selectedDate}
                  onSelect={onSelect}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      <ShadeLegend />
    </Card>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: {
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.md,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
  row: { flexDirection: 'row', marginHorizontal: -6 },
  weekdays: { marginBottom: spacing.xs },
  cell: { flex: 1 },
});
