import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LeaderboardEntry } from '@/shared/api';
import { PressableScale, useTabBarInset } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { createThemedStyles, radius } from '@/shared/theme';
import { useIsLargeText } from '@/shared/use-is-large-text';

import { describeEntry } from '../standings';
import { RankRow } from './rank-row';
import type { Edge } from './use-overflow-edge';

interface PinnedRankRowProps {
  entry: LeaderboardEntry;
  caption: string | undefined;
  edge: Edge;
  onPress(): void;
}

/** The user's row, floating at `edge` of the list while the real one is out of view. */
export function PinnedRankRow({ entry, caption, edge, onPress }: PinnedRankRowProps): ReactElement {
  const localization = useLocalization();
  const styles = useStyles();
  const bottom = useTabBarInset();
  // With large text, a caption would make it cover most of the list.
  const isLargeText = useIsLargeText();
  return (
    <>
      {/* Covers the gap above the tab bar, where part of the real row would repeat this one. */}
      {edge === 'bottom' && <View style={[styles.backdrop, { height: bottom + radius.card }]} />}
      <PressableScale
        aria-label={describeEntry(entry, true, localization).accessibilityLabel}
        accessibilityHint={localization.t('leaderboard.scrollToOwnRank')}
        onPress={() => onPress()}
        style={[styles.pinned, edge === 'top' ? styles.top : { bottom }]}
      >
        <View aria-hidden>
          <RankRow entry={entry} isOwn caption={isLargeText ? undefined : caption} />
        </View>
      </PressableScale>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  backdrop: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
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
