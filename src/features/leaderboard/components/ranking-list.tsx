import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccountScope } from '@/shared/account';
import type { LeaderboardEntry, LeaderboardPeriod } from '@/shared/api';
import { CardSegment, EmptyState, ScreenList } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { usePendingSec } from '../hooks';
import { describeGap, describePendingTime } from '../standings';
import { PinnedRankRow } from './pinned-rank-row';
import { Podium, PODIUM_SIZE } from './podium';
import { RankRow } from './rank-row';
import { useOverflowEdge } from './use-overflow-edge';

/** `noFocusTime` is an item, because removing a list header leaves `useOverflowEdge` stale. */
type ListItem = 'podium' | 'noFocusTime' | LeaderboardEntry;

interface RankingListProps {
  period: LeaderboardPeriod;
  entries: LeaderboardEntry[];
  noFriendsState: ReactElement;
  onAddFriend(): void;
  onRefresh(): Promise<unknown>;
}

export function RankingList({
  period,
  entries,
  noFriendsState,
  onAddFriend,
  onRefresh,
}: RankingListProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { userId } = useAccountScope();
  const pendingSec = usePendingSec(period);
  const listRef = useRef<FlashListRef<ListItem>>(null);

  const hasFriends = entries.length > 1;
  const hasPodium = hasFriends && entries.some(({ focusSec }) => focusSec > 0);
  const rows = hasPodium ? entries.slice(PODIUM_SIZE) : entries;
  const items: ListItem[] = [...rows];
  if (hasPodium) items.unshift('podium');
  else if (hasFriends && pendingSec <= 0) items.unshift('noFocusTime');
  const ownEntry = entries.find(({ user }) => user.id === userId);
  // The gap is out of date while the server lacks some of the user's time.
  const caption =
    pendingSec === 0
      ? ownEntry && describeGap(entries, ownEntry, localization)
      : describePendingTime(pendingSec, localization);
  // A user who has no row is on the podium, which is item 0.
  const ownIndex = ownEntry ? Math.max(0, items.indexOf(ownEntry)) : 0;
  const { edge, updateEdge } = useOverflowEdge(listRef, ownIndex);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item === 'podium') {
      return (
        <Podium
          entries={entries}
          ownEntry={ownEntry}
          caption={ownIndex === 0 ? caption : undefined}
          onAddFriend={onAddFriend}
        />
      );
    }
    if (item === 'noFocusTime') {
      return (
        <EmptyState
          illustration="timer"
          title={t(`leaderboard.${period}EmptyTitle`)}
          text={t('leaderboard.emptyText')}
        />
      );
    }
    const isOwn = item === ownEntry;
    return (
      <CardSegment
        isFirst={item === rows[0]}
        isLast={item === rows.at(-1)}
        hasSeparator={false}
        style={styles.segment}
      >
        <RankRow entry={item} isOwn={isOwn} caption={isOwn ? caption : undefined} />
      </CardSegment>
    );
  }

  return (
    <View style={styles.container}>
      <ScreenList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.user.id)}
        getItemType={(item) => (typeof item === 'string' ? item : 'row')}
        ListFooterComponent={hasFriends ? null : noFriendsState}
        onRefresh={onRefresh}
        onScroll={updateEdge}
        onCommitLayoutEffect={updateEdge}
      />
      {ownEntry && edge && (
        <PinnedRankRow
          entry={ownEntry}
          caption={caption}
          edge={edge}
          onPress={() =>
            void listRef.current?.scrollToIndex({
              index: ownIndex,
              viewPosition: 0.3,
              animated: true,
            })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  segment: { paddingHorizontal: spacing.xs },
});
