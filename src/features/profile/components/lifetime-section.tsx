import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flame from 'lucide-react-native/icons/flame';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useHasTotals, useTotalsRefresh } from '@/features/history';
import { useLiveTotals } from '@/features/timer';
import { useToday } from '@/shared/account';
import { describeError } from '@/shared/api';
import { Banner, SectionHeader, Skeleton, StatTile, Text, TileGrid } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { radius } from '@/shared/theme';
import { getLocalDate } from '@/shared/time';

import { useProfile } from '../hooks';
import { computeLifetimeFigures } from '../lifetime-figures';

const TILE_GRID_HEIGHT = 156;

export function LifetimeSection(): ReactElement {
  const { t, formatDate } = useLocalization();
  const joinDate = getLocalDate(Date.parse(useProfile().createdAt), useToday().timeZone);
  const hasTotals = useHasTotals();
  const { error, refetch } = useTotalsRefresh('fiveYears');

  return (
    <>
      <SectionHeader
        title={t('profile.lifetime')}
        trailing={
          <Text variant="caption" color="textSecondary">
            {t('profile.joined', { date: formatDate(joinDate, 'full') })}
          </Text>
        }
      />
      {hasTotals && <LifetimeTiles />}
      {!hasTotals && error && (
        <Banner
          tone="error"
          text={describeError(error, t)}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {!hasTotals && !error && (
        <View accessible aria-label={t('common.loading')}>
          <Skeleton height={TILE_GRID_HEIGHT} borderRadius={radius.card} />
        </View>
      )}
    </>
  );
}

function LifetimeTiles(): ReactElement {
  const { t, formatDuration, formatNumber } = useLocalization();
  const totals = useLiveTotals();
  const figures = useMemo(() => computeLifetimeFigures(totals), [totals]);

  return (
    <TileGrid>
      <StatTile
        icon={Timer}
        tone="work"
        label={t('profile.totalFocus')}
        value={formatDuration(figures.totalSec)}
      />
      <StatTile
        icon={Flame}
        tone="streak"
        label={t('profile.bestStreak')}
        value={t('units.days', { count: figures.bestStreakDayCount })}
      />
      <StatTile
        icon={Trophy}
        tone="shortBreak"
        label={t('profile.bestDay')}
        value={formatDuration(figures.bestDaySec)}
      />
      <StatTile
        icon={CalendarDays}
        tone="longBreak"
        label={t('profile.activeDays')}
        value={formatNumber(figures.activeDayCount)}
      />
    </TileGrid>
  );
}
