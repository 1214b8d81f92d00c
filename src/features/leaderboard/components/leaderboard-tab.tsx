import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LeaderboardPeriod } from '@/shared/api';
import { ScreenList, SegmentedControl, UserListFallback } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { useLeaderboard } from '../hooks';
import { RankingList } from './ranking-list';

const PERIODS: LeaderboardPeriod[] = ['day', 'week', 'month'];

interface LeaderboardTabProps {
  /** Shown under the user's own row while there is no one to compete with. */
  noFriendsState: ReactElement;
  onAddFriend(): void;
}

export function LeaderboardTab(props: LeaderboardTabProps): ReactElement {
  const { t } = useLocalization();
  const [period, setPeriod] = useState<LeaderboardPeriod>('day');
  const { entries, query } = useLeaderboard(period);

  return (
    <>
      <View style={styles.periods}>
        <SegmentedControl<LeaderboardPeriod>
          label={t('leaderboard.period')}
          options={PERIODS.map((value) => ({ value, label: t(`leaderboard.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </View>
      {entries ? (
        <RankingList
          key={period}
          period={period}
          entries={entries}
          onRefresh={query.refetch}
          {...props}
        />
      ) : (
        <ScreenList
          data={[]}
          renderItem={null}
          ListEmptyComponent={<UserListFallback query={query} />}
          onRefresh={query.refetch}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  periods: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
