import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LeaderboardEntry } from '@/shared/api';
import { Avatar, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { createThemedStyles } from '@/shared/theme';
import { useIsLargeText } from '@/shared/use-is-large-text';

import { describeEntry } from '../standings';

interface RankRowProps {
  entry: LeaderboardEntry;
  isOwn: boolean;
  /** The line under the user's own name. */
  caption?: string;
}

export function RankRow({ entry, isOwn, caption }: RankRowProps): ReactElement {
  const styles = useStyles();
  const { name, hours, accessibilityLabel } = describeEntry(entry, isOwn, useLocalization());
  const isLargeText = useIsLargeText();
  const hoursText = (
    <Text variant="bodyStrong" isTabular>
      {hours}
    </Text>
  );

  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      accessibilityHint={caption}
      style={[styles.row, isOwn && styles.own]}
    >
      <Text
        variant="bodyStrong"
        color={isOwn ? 'work' : 'textSecondary'}
        align="center"
        isTabular
        maxFontSizeMultiplier={1.4}
        style={styles.rank}
      >
        {entry.rank}
      </Text>
      <Avatar user={entry.user} size={40} />
      <View style={styles.name}>
        <Text
          variant={isOwn ? 'bodyStrong' : 'label'}
          numberOfLines={isOwn && !isLargeText ? 1 : 2}
        >
          {name}
        </Text>
        {isLargeText && hoursText}
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {caption}
          </Text>
        )}
      </View>
      {!isLargeText && hoursText}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 62,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card - spacing.xs,
  },
  own: { backgroundColor: colors.workTint },
  rank: { minWidth: 30 },
  name: { flex: 1, paddingLeft: spacing.xs },
}));
