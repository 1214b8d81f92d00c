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
  const hasOptions = listName === 'friends' || listName === 'incoming';
  const nowMs = useNowMs(listName === 'incoming');

  function getSubtitle(): string {
    if (status) return describeStatus(status, localization);
    if (listName !== 'incoming' || updatedAt === null) return `@${user.username}`;
    return `@${user.username} · ${formatAge(nowMs - Date.parse(updatedAt))}`;
  }

  function renderUndoButton(undoListName: keyof typeof UNDO_BUTTONS): ReactElement {
    const { action, text, label } = UNDO_BUTTONS[undoListName];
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
      <View style={styles.line}>
        <View style={styles.person}>
          <Row
            title={name}
            subtitle={getSubtitle()}
            subtitleColor={statusTone}
            leading={<Avatar user={user} statusTone={statusTone} />}
            trailing={
              <>
                {isPending(relation) && (
                  <Pill label={t('common.pending')} tone="warning" size="small" />
                )}
                {!hasOptions && renderUndoButton(listName)}
              </>
            }
          />
        </View>
        {/* Outside `Row`, which would wrap it to a line of its own with large text. */}
        {hasOptions && (
          <IconButton
            icon={Ellipsis}
            label={t('friends.optionsLabel', { name })}
            variant="plain"
            color="textSecondary"
            onPress={onOpenOptions}
            style={styles.options}
          />
        )}
      </View>
      {listName === 'incoming' && (
        <RequestButtons name={name} onAnswer={onAction} style={styles.requestButtons} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  person: { flex: 1 },
  options: { marginRight: -spacing.sm },
  requestButtons: { paddingBottom: spacing.md },
});
