import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LeaderboardEntry } from '@/shared/api';
import { Avatar, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { ARTWORK_COLORS, createThemedStyles, useTheme } from '@/shared/theme';

import { describeEntry } from '../standings';

const PEDESTAL_HEIGHTS = [84, 62, 46];

export function Pedestal({ rank, isOwn }: { rank: number; isOwn: boolean }): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const rankTone = rank === 1 ? 'streak' : 'neutral';
  const tone = isOwn ? 'work' : rankTone;
  const height = PEDESTAL_HEIGHTS[rank - 1];
  return (
    <View style={[styles.pedestal, { height, backgroundColor: tones[tone].tint }]}>
      <Text variant="heading" color={tone} maxFontSizeMultiplier={1.3}>
        {rank}
      </Text>
    </View>
  );
}

interface PodiumColumnProps {
  entry: LeaderboardEntry;
  isOwn: boolean;
}

export function PodiumColumn({ entry, isOwn }: PodiumColumnProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const localization = useLocalization();
  const { hours, accessibilityLabel } = describeEntry(entry, isOwn, localization);
  const isLeader = entry.rank === 1;

  return (
    <View accessible aria-label={accessibilityLabel}>
      <View style={styles.portrait}>
        {isLeader && <Crown size={22} color={colors.streak} fill={ARTWORK_COLORS.ripening} />}
        <View style={isOwn && styles.ownRing}>
          <Avatar user={entry.user} size={isLeader ? 'large' : 52} />
        </View>
        {isOwn && (
          <View style={styles.ownBadge}>
            <Text variant="microStrong" color="onAccent" maxFontSizeMultiplier={1.3}>
              {localization.t('leaderboard.you')}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="bodyStrong"
        color={isOwn ? 'work' : 'text'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {entry.user.displayName}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
        {hours}
      </Text>
      <Pedestal rank={entry.rank} isOwn={isOwn} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  portrait: { alignItems: 'center', gap: 2, marginBottom: spacing.xs },
  ownRing: { padding: 2, borderWidth: 2, borderColor: colors.work, borderRadius: radius.capsule },
  ownBadge: {
    position: 'absolute',
    bottom: -spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.capsule,
    backgroundColor: colors.work,
  },
  pedestal: {
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.sm,
    borderRadius: spacing.xs,
    borderTopLeftRadius: radius.field,
    borderTopRightRadius: radius.field,
  },
}));
