import RotateCw from 'lucide-react-native/icons/rotate-cw';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { useLoadStatus } from '@/shared/use-load-status';

import { useLiveFriends, useRelations } from '../hooks';
import { openAddFriend } from '../navigation';
import { FriendStrip, FriendStripSkeleton, getStripHeight, MAX_FONT_SCALE } from './friend-strip';
import { StripPrompt } from './strip-prompt';

/** Home's strip of friends. It has the same height in every state. */
export function FriendsNowCard(): ReactElement {
  const { t } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const { relations, query } = useRelations();
  const loadStatus = useLoadStatus(query.data !== undefined, query);
  const friends = useLiveFriends(relations);
  const workingCount = friends.filter(({ status }) => status.state === 'working').length;

  function renderBody(): ReactElement {
    if (friends.length > 0) return <FriendStrip friends={friends} />;
    if (loadStatus === 'ready') {
      return (
        <StripPrompt
          illustration="friends"
          text={t('friends.emptyTitle')}
          icon={UserPlus}
          onPress={openAddFriend}
        />
      );
    }
    if (loadStatus === 'loading') return <FriendStripSkeleton />;
    return (
      <StripPrompt
        illustration="offline"
        text={t('friends.loadFailure')}
        icon={RotateCw}
        accessibilityHint={t('common.retry')}
        onPress={() => void query.refetch()}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {t('friends.friendsNow')}
        </Text>
        {workingCount > 0 && (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('friends.workingCount', { count: workingCount })}
          </Text>
        )}
      </View>
      <View style={{ height: getStripHeight(fontScale) }}>{renderBody()}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    overflow: 'hidden',
    paddingHorizontal: 0,
    paddingTop: spacing.md,
    paddingBottom: spacing.md - 1,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg - 1,
  },
  title: { flex: 1 },
});
