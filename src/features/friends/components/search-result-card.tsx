import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAccountScope, useIsOffline } from '@/shared/account';
import type { FriendAction, PublicUser } from '@/shared/api';
import { Avatar, Banner, Button, Card, Row } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { isPending } from '../friend-lists';
import { useRelations } from '../hooks';
import { useFriendActions } from '../use-friend-actions';
import { RequestButtons } from './request-buttons';

/** A found user, with the actions that suit the user's current relation to them. */
export function SearchResultCard({ user }: { user: PublicUser }): ReactElement {
  const { t } = useLocalization();
  const isOffline = useIsOffline();
  const isOwnProfile = useAccountScope().userId === user.id;
  const relation = useRelations().relations.find((candidate) => candidate.user.id === user.id);
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);
  const [hasSentRequest, setHasSentRequest] = useState(false);
  const actions = useFriendActions(setRefusalMessage);
  const status = getStatus();

  function getStatus(): ComponentProps<typeof Banner> | null {
    if (refusalMessage !== null) return { tone: 'warning', text: refusalMessage };
    if (isOwnProfile) return { tone: 'info', text: t('friends.ownProfile') };
    switch (relation?.listName) {
      case undefined:
        return null;
      case 'friends':
        return { tone: 'success', text: t('friends.nowFriends') };
      case 'incoming':
        return { tone: 'info', text: t('friends.requestReceived') };
      case 'blocked':
        return { tone: 'warning', text: t('errors.user_blocked') };
      case 'outgoing':
        if (isPending(relation)) {
          return { tone: 'info', text: t(isOffline ? 'friends.requestQueued' : 'common.pending') };
        }
        return hasSentRequest
          ? { tone: 'success', text: t('friends.requestSent') }
          : { tone: 'warning', text: t('errors.request_already_sent') };
    }
  }

  function sendRequest(): void {
    setRefusalMessage(null);
    setHasSentRequest(true);
    actions.sendRequest(user);
  }

  function applyAction(action: FriendAction): void {
    setRefusalMessage(null);
    if (relation) actions.applyAction(action, relation);
  }

  function renderUndoButton(label: string, action: FriendAction): ReactElement {
    return (
      <Button label={label} variant="secondary" size="medium" onPress={() => applyAction(action)} />
    );
  }

  return (
    <Card style={styles.card}>
      <Row
        title={user.displayName}
        subtitle={`@${user.username}`}
        leading={<Avatar user={user} />}
      />
      {status && <Banner {...status} />}
      {!relation && !isOwnProfile && (
        <Button
          label={t('friends.sendRequest')}
          icon={UserPlus}
          size="medium"
          onPress={sendRequest}
        />
      )}
      {relation?.listName === 'incoming' && (
        <RequestButtons name={user.displayName} onAnswer={applyAction} />
      )}
      {relation?.listName === 'outgoing' && renderUndoButton(t('friends.cancelRequest'), 'cancel')}
      {relation?.listName === 'blocked' && renderUndoButton(t('friends.unblock'), 'unblock')}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
});
