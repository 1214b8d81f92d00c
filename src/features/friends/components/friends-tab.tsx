import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment, ScreenList, SectionHeader, UserListFallback } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import type { Relation } from '../friend-lists';
import { useLiveFriends, useRelations } from '../hooks';
import { createListItems, type ListItem } from '../list-items';
import { useFriendActions } from '../use-friend-actions';
import { NoFriendsState } from './no-friends-state';
import { RelationRow } from './relation-row';
import { RelationSheets } from './relation-sheets';

export function FriendsTab(): ReactElement {
  const { t } = useLocalization();
  const { relations, query } = useRelations();
  const friends = useLiveFriends(relations);
  const { applyAction } = useFriendActions();
  const [selectedRelation, setSelectedRelation] = useState<Relation | null>(null);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.type) {
      case 'noFriends':
        return <NoFriendsState />;
      case 'header':
        return (
          <View style={styles.header}>
            <SectionHeader title={item.title} />
          </View>
        );
      case 'row':
        return (
          <CardSegment
            isFirst={item.isFirst}
            isLast={item.isLast}
            style={item.isLast && styles.lastRow}
          >
            <RelationRow
              relation={item.relation}
              onAction={(action) => applyAction(action, item.relation)}
              onOpenOptions={() => setSelectedRelation(item.relation)}
            />
          </CardSegment>
        );
    }
  }

  return (
    <>
      <ScreenList
        data={query.data && relations.length > 0 ? createListItems(relations, friends, t) : []}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => (item.type === 'row' ? item.relation.listName : item.type)}
        ListEmptyComponent={query.data ? <NoFriendsState /> : <UserListFallback query={query} />}
        onRefresh={query.refetch}
      />
      {selectedRelation && (
        <RelationSheets
          relation={selectedRelation}
          onConfirm={(action) => applyAction(action, selectedRelation)}
          onClosed={() => setSelectedRelation(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  lastRow: { marginBottom: spacing.md },
});
