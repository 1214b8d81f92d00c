import type { ReactElement } from 'react';

import { useFriendActions, useRelations } from '@/features/friends';
import { SyncBanner } from '@/features/sync';
import type { Notice } from '@/shared/api';
import { CardSegment, EmptyState, Screen, ScreenList, UserListFallback } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { useNowMs } from '@/shared/use-now-ms';

import { useMarkAsRead, useNotices } from '../hooks';
import { NoticeRow } from './notice-row';

export function NotificationsScreen(): ReactElement {
  const { t } = useLocalization();
  const { list, query } = useNotices();
  const newIds = useMarkAsRead(list);
  const { relations } = useRelations();
  const { applyAction } = useFriendActions();
  const nowMs = useNowMs();
  const notices = list?.notices ?? [];

  function renderItem({ item, index }: { item: Notice; index: number }): ReactElement {
    const { fromUser: user, friendshipId } = item;
    return (
      <CardSegment isFirst={index === 0} isLast={index === notices.length - 1}>
        <NoticeRow
          notice={item}
          relation={relations.find((relation) => relation.friendshipId === friendshipId)}
          isNew={newIds.includes(item.id)}
          nowMs={nowMs}
          onAnswer={(answer) => applyAction(answer, { user, friendshipId })}
        />
      </CardSegment>
    );
  }

  const emptyState = (
    <EmptyState
      illustration="notices"
      title={t('notices.emptyTitle')}
      text={t('notices.emptyText')}
    />
  );

  return (
    <Screen title={t('notices.title')} hasBackButton layout="list" banner={<SyncBanner />}>
      <ScreenList
        data={notices}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={list ? emptyState : <UserListFallback query={query} />}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
