import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LeaderboardEntry } from '@/shared/api';
import { Card, PressableScale, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { createThemedStyles, useTheme } from '@/shared/theme';

import { Pedestal, PodiumColumn } from './podium-column';

const RANKS_LEFT_TO_RIGHT = [2, 1, 3];

export const PODIUM_SIZE = RANKS_LEFT_TO_RIGHT.length;

interface PodiumProps {
  entries: LeaderboardEntry[];
  ownEntry: LeaderboardEntry | undefined;
  caption: string | undefined;
  onAddFriend(): void;
}

export function Podium({ entries, ownEntry, caption, onAddFriend }: PodiumProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const styles = useStyles();

  function renderColumn(rank: number): ReactElement {
    const entry = entries[rank - 1];
    if (entry) return <PodiumColumn entry={entry} isOwn={entry === ownEntry} />;
    return (
      <PressableScale aria-label={t('friends.addFriend')} onPress={() => onAddFriend()}>
        <View style={styles.vacantAvatar}>
          <UserPlus size={20} color={colors.textSecondary} />
        </View>
        <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
          {t('friends.addFriend')}
        </Text>
        <Pedestal rank={rank} isOwn={false} />
      </PressableScale>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.columns}>
        {RANKS_LEFT_TO_RIGHT.map((rank) => (
          <View key={rank} style={styles.column}>
            {renderColumn(rank)}
          </View>
        ))}
      </View>
      {caption !== undefined && (
        <Text variant="captionStrong" color="work" align="center">
          {caption}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: { gap: spacing.md, marginBottom: spacing.md },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { flex: 1 },
  vacantAvatar: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 52,
    marginBottom: spacing.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    borderRadius: radius.capsule,
  },
}));
