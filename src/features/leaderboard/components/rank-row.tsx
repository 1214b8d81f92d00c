import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LeaderboardEntry } from '@/shared/api';
import { Avatar, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { createThemedStyles } from '@/shared/theme';

import { describeEntry } from '../standings';

interface RankRowProps {
  entry: LeaderboardEntry;
  isOwn: boolean;
  gapText: string | undefined;
}

export function RankRow({ entry, isOwn, gapText }: RankRowProps): ReactElement {
  const styles = useStyles();
  const { name, hours, accessibilityLabel } = describeEntry(entry, isOwn, useLocalization());

  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      accessibilityHint={gapText}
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
        <Text variant={isOwn ? 'bodyStrong' : 'label'} numberOfLines={gapText ? 1 : 2}>
          {name}
        </Text>
        {gapText !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {gapText}
          </Text>
        )}
      </View>
      <Text variant="bodyStrong" isTabular maxFontSizeMultiplier={1.4}>
        {hours}
      </Text>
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
