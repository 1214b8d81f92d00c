import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Avatar, PressableScale, Skeleton, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { radius, spacing, typography } from '@/shared/theme';

import type { LiveFriend } from '../hooks';
import { openFriends } from '../navigation';
import { describeStatus, describeStatusBriefly, STATUS_TONES } from '../status-text';

export const MAX_FONT_SCALE = 1.3;

const AVATAR_SIZE = 44;
/** On a 390-point screen, part of a sixth friend shows that the strip scrolls. */
const ITEM_WIDTH = 65;
const FULL_ROW_COUNT = 5;

export function getStripHeight(fontScale: number): number {
  const textHeight = typography.captionStrong.lineHeight + typography.micro.lineHeight;
  return AVATAR_SIZE + spacing.xs + textHeight * Math.min(fontScale, MAX_FONT_SCALE);
}

function StripItem({ friend: { user, status } }: { friend: LiveFriend }): ReactElement {
  const localization = useLocalization();
  const tone = STATUS_TONES[status.state];
  return (
    <PressableScale
      aria-label={`${user.displayName}, ${describeStatus(status, localization)}`}
      onPress={openFriends}
      style={styles.item}
    >
      <Avatar user={user} size={AVATAR_SIZE} statusTone={tone} />
      <Text
        variant="captionStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.name}
      >
        {user.displayName.split(' ')[0]}
      </Text>
      <Text variant="micro" color={tone} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {describeStatusBriefly(status, localization)}
      </Text>
    </PressableScale>
  );
}

export function FriendStrip({ friends }: { friends: LiveFriend[] }): ReactElement {
  return (
    <FlatList
      horizontal
      data={friends}
      renderItem={({ item }) => <StripItem friend={item} />}
      keyExtractor={({ user }) => user.id}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.strip, friends.length >= FULL_ROW_COUNT && styles.spread]}
    />
  );
}

export function FriendStripSkeleton(): ReactElement {
  const { t } = useLocalization();
  return (
    <View
      accessible
      aria-busy
      aria-label={t('common.loading')}
      style={[styles.strip, styles.spread]}
    >
      {Array.from({ length: FULL_ROW_COUNT }, (_, index) => (
        <View key={index} style={[styles.item, styles.skeletonItem]}>
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radius.capsule} />
          <Skeleton width={40} height={10} />
          <Skeleton width={28} height={8} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: spacing.xs + 1 },
  spread: { flexGrow: 1, justifyContent: 'space-between' },
  item: { alignItems: 'center', width: ITEM_WIDTH, paddingHorizontal: 2 },
  skeletonItem: { gap: spacing.sm },
  name: { maxWidth: '100%', marginTop: spacing.xs },
});
