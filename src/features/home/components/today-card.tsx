import Flame from 'lucide-react-native/icons/flame';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countCurrentStreak, useHasTotals, useTotalsRefresh } from '@/features/history';
import { useProfile } from '@/features/profile';
import { useSettings } from '@/features/settings';
import { useLiveTotals } from '@/features/timer';
import { useToday } from '@/shared/account';
import { useAdapters } from '@/shared/adapters';
import { Card, Pill, ProgressBar, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { ConfettiBurst } from './confetti-burst';

export function TodayCard(): ReactElement {
  const { t, formatNumber, formatMinutes } = useLocalization();
  const { localDate } = useToday();
  const goal = useProfile().dailyGoalMin;
  const totals = useLiveTotals();
  const hasTotals = useHasTotals();
  useTotalsRefresh('day');
  const minutes = Math.floor((totals[localDate] ?? 0) / 60);
  const streak = countCurrentStreak(totals, localDate);
  const isGoalReached = minutes >= goal;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.figures}>
          {isGoalReached ? (
            <Text variant="captionStrong" color="success">
              {t('timer.goalReached')}
            </Text>
          ) : (
            <Text aria-hidden variant="caption" color="textSecondary">
              {t('timer.today')}
            </Text>
          )}
          <Text aria-hidden variant="headline">
            {formatNumber(minutes)}
          </Text>
          <Text aria-hidden variant="caption" color="textSecondary">
            {t('timer.ofGoal', { goal: formatMinutes(goal * 60) })}
          </Text>
        </View>
        <Pill
          label={formatNumber(streak)}
          accessibilityLabel={t('timer.streak', { count: streak })}
          tone={streak > 0 ? 'streak' : 'neutral'}
          icon={Flame}
        />
      </View>
      <ProgressBar
        progress={minutes / goal}
        label={t('timer.goalProgress', { minutes, goal })}
        tone={isGoalReached ? 'success' : 'work'}
      />
      {hasTotals && <GoalCelebration key={`${localDate}/${goal}`} isGoalReached={isGoalReached} />}
    </Card>
  );
}

/** Celebrates only a goal that is reached after it mounts: not on launch, nor on a lowered goal. */
function GoalCelebration({ isGoalReached }: { isGoalReached: boolean }): ReactElement | null {
  const { haptics } = useAdapters();
  const [wasReachedOnMount] = useState(isGoalReached);
  const isCelebrating = isGoalReached && !wasReachedOnMount;
  const shouldVibrate = useSettings().hasVibration && isCelebrating;

  useEffect(() => {
    if (shouldVibrate) haptics.trigger('success');
  }, [shouldVibrate, haptics]);

  return isCelebrating ? <ConfettiBurst /> : null;
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: spacing.md + 2 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  figures: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 5,
  },
});
