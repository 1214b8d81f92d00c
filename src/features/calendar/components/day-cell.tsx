import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableScale, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { createThemedStyles, useTheme } from '@/shared/theme';
import type { LocalDate } from '@/shared/time';

import { getShadeLevel, GOAL_LEVEL } from '../month-grid';

const CELL_HEIGHT = 46;
const TILE_INSET = 3;
const RING_WIDTH = 2;

interface DayCellProps {
  localDate: LocalDate;
  today: LocalDate;
  focusSec: number;
  goalSec: number;
  isSelected: boolean;
  onSelect(localDate: LocalDate): void;
}

export function DayCell({
  localDate,
  today,
  focusSec,
  goalSec,
  isSelected,
  onSelect,
}: DayCellProps): ReactElement {
  const { t, formatDate, formatDuration } = useLocalization();
  const { calendarLevels, colors } = useTheme();
  const styles = useStyles();
  const isToday = localDate === today;
  // After travel westward, a date later than today can already have focus time.
  const isUpcoming = localDate > today && focusSec === 0;
  const level = getShadeLevel(focusSec, goalSec);
  const { background, text } = calendarLevels[level];

  const dayNumber = (
    <Text
      variant={isToday ? 'bodyStrong' : 'label'}
      maxFontSizeMultiplier={1.4}
      style={{ color: isUpcoming ? colors.textSecondary : text }}
    >
      {Number(localDate.slice(8))}
    </Text>
  );
  if (isUpcoming) {
    return (
      <View aria-hidden style={styles.cell}>
        <View style={styles.tile}>{dayNumber}</View>
      </View>
    );
  }

  const labelParts = [
    `${formatDate(localDate, 'weekdayAndDate')}: ${formatDuration(focusSec)}`,
    ...(level === GOAL_LEVEL ? [t('statistics.goalReached')] : []),
    ...(isToday ? [t('statistics.today')] : []),
  ];
  return (
    <PressableScale
      aria-label={labelParts.join(', ')}
      aria-selected={isSelected}
      haptic="selection"
      onPress={() => onSelect(localDate)}
      style={styles.cell}
    >
      <View style={[styles.tile, { backgroundColor: background }]}>
        {dayNumber}
        {isToday && <View style={[styles.todayMark, { backgroundColor: text }]} />}
      </View>
      {isSelected && <View style={styles.ring} />}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  cell: { height: CELL_HEIGHT, padding: TILE_INSET },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    borderCurve: 'continuous',
  },
  todayMark: { position: 'absolute', bottom: 4, width: 4, height: 4, borderRadius: 2 },
  ring: {
    position: 'absolute',
    inset: -1,
    borderWidth: RING_WIDTH,
    borderColor: colors.text,
    borderRadius: radius.chip + TILE_INSET + 1,
    borderCurve: 'continuous',
  },
}));
