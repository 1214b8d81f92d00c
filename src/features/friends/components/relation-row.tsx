import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FriendAction } from '@/shared/api';
import { Avatar, Button, IconButton, Pill, Row } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { useNowMs } from '@/shared/use-now-ms';

import { isPending, type Relation } from '../friend-lists';
import type { LiveFriend } from '../hooks';
import { describeStatus, STATUS_TONES } from '../status-text';
import { RequestButtons } from './request-buttons';

const UNDO_BUTTONS = {
  outgoing: { action: 'cancel', text: 'cancelRequestShort', label: 'cancelRequestLabel' },
  blocked: { action: 'unblock', text: 'unblock', label: 'unblockLabel' },
} as const;

interface RelationRowProps {
  relation: Relation | LiveFriend;
  onAction(action: FriendAction): void;
  onOpenOptions(): void;
}

export function RelationRow({ relation, onAction, onOpenOptions }: RelationRowProps): ReactElement {
  const localization = useLocalization();
  const { t, formatAge } = localization;
  const { user, listName, updatedAt } = relation;
  const name = user.displayName;
  const status = 'status' in relation ? relation.status : undefined;
  const statusTone = status && STATUS_TONES[status.state];
  const nowMs = useNowMs(listName === 'incoming');

  function getSubtitle(): string {
    if (status) return describeStatus(status, localization);
    if (listName !== 'incoming' || updatedAt === null) return `@${user.username}`;
    return `@${user.username} · ${formatAge(nowMs - Date.parse(updatedAt))}`;
  }

  function renderControl(): ReactElement {
    if (listName === 'friends' || listName === 'incoming') {
      return (
        <IconButton
          icon={Ellipsis}
          label={t('friends.optionsLabel', { name })}
          variant="plain"
          color="textSecondary"
          onPress={onOpenOptions}
          style={styles.options}
        />
      );
    }
    const { action, text, label } = UNDO_BUTTONS[listName];
    return (
      <Button
        label={t(`friends.${text}`)}
        accessibilityLabel={t(`friends.${label}`, { name })}
        variant="secondary"
        size="small"
        onPress={() => onAction(action)}
      />
    );
  }

  return (
    <>
      <Row
        title={name}
        subtitle={getSubtitle()}
        subtitleColor={statusTone}
        leading={<Avatar user={user} statusTone={statusTone} />}
        trailing={
          <View style={styles.trailing}>
            {isPending(relation) && (
              <Pill label={t('common.pending')} tone="warning" size="small" />
            )}
            {renderControl()}
          </View>
        }
      />
      {listName === 'incoming' && (
        <RequestButtons name={name} onAnswer={onAction} style={styles.requestButtons} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  options: { marginHorizontal: -spacing.sm },
  requestButtons: { paddingBottom: spacing.md },
});
