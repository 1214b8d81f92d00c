import type { ReactElement } from 'react';

import type { LeaderboardEntry } from '@/shared/api';
import { PressableScale, useTabBarInset } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { createThemedStyles } from '@/shared/theme';

import { RankRow } from './rank-row';
import type { Edge } from './use-overflow-edge';

interface PinnedRankRowProps {
  entry: LeaderboardEntry;
  gapText: string | undefined;
  edge: Edge;
  onPress(): void;
}

/** The user's row, floating at `edge` of the list while the real one is out of view. */
export function PinnedRankRow({ entry, gapText, edge, onPress }: PinnedRankRowProps): ReactElement {
  const { t } = useLocalization();
  const styles = useStyles();
  const bottom = useTabBarInset();
  return (
    <PressableScale
      accessibilityHint={t('leaderboard.scrollToOwnRank')}
      onPress={() => onPress()}
      style={[styles.pinned, edge === 'top' ? styles.top : { bottom }]}
    >
      <RankRow entry={entry} isOwn gapText={gapText} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  pinned: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.work,
    borderRadius: radius.card,
    backgroundColor: colors.workTint,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  top: { top: 0 },
}));
