import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, useState, type ReactElement } from 'react';

import { countBestStreak, countCurrentStreak, useHistory } from '@/features/history';
import { getPeriodRange, TodayButton, TotalsBoundary } from '@/features/statistics';
import { SyncBanner } from '@/features/sync';
import { useLiveTotals } from '@/features/timer';
import { useToday } from '@/shared/account';
import { Screen, StatTile, TileGrid } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { addDays, type LocalDate } from '@/shared/time';

import { CalendarSkeleton } from './calendar-skeleton';
import { DaySessionList } from './day-session-list';
import { MonthCard } from './month-card';

export function CalendarScreen(): ReactElement {
  const { t } = useLocalization();
  const history = useHistory();
  const today = useToday().localDate;
  const liveTotals = useLiveTotals();
  const currentStreak = useMemo(() => countCurrentStreak(liveTotals, today), [liveTotals, today]);
  const bestStreak = useMemo(() => countBestStreak(liveTotals), [liveTotals]);

  // Null selects today, and follows it past midnight.
  const [pinnedDate, setPinnedDate] = useState<LocalDate | null>(null);
  const selectedDate = pinnedDate ?? today;
  const month = getPeriodRange('month', selectedDate);
  const dateBeforeStreak = addDays(today, -currentStreak - 1);

  return (
    <Screen
      title={t('calendar.title')}
      action={selectedDate !== today && <TodayButton onPress={() => setPinnedDate(null)} />}
      banner={<SyncBanner />}
      onRefresh={() => history.refreshScreens()}
    >
      <TotalsBoundary
        fromDate={dateBeforeStreak < month.start ? dateBeforeStreak : month.start}
        skeleton={<CalendarSkeleton />}
      >
        <TileGrid>
          <StatTile
            icon={Flame}
            tone="streak"
            label={t('calendar.currentStreak')}
            value={t('units.days', { count: currentStreak })}
          />
          <StatTile
            icon={Trophy}
            tone="info"
            label={t('calendar.bestStreak')}
            value={t('units.days', { count: bestStreak })}
          />
        </TileGrid>
        <MonthCard
          month={month}
          selectedDate={selectedDate}
          onSelect={(localDate) => setPinnedDate(localDate === today ? null : localDate)}
        />
        <DaySessionList localDate={selectedDate} />
      </TotalsBoundary>
    </Screen>
  );
}
