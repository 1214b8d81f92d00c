import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccountScope } from '@/shared/account';
import { describeFailure } from '@/shared/api';
import { Button, Card, FieldError, Sheet, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import type { OutboxEntry } from '@/shared/outbox';
import { spacing } from '@/shared/theme';

import { describeCommand } from '../describe-command';

interface RefusalsSheetProps {
  isOpen: boolean;
  entries: OutboxEntry[];
  onClose(): void;
}

export function RefusalsSheet({ isOpen, entries, onClose }: RefusalsSheetProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Sheet isOpen={isOpen} title={t('sync.refusedTitle')} onClose={onClose}>
      {entries.map((entry) => (
        <RefusalCard
          key={entry.id}
          entry={entry}
          onResolved={entries.length === 1 ? onClose : undefined}
        />
      ))}
    </Sheet>
  );
}

interface RefusalCardProps {
  entry: OutboxEntry;
  onResolved?(): void;
}

function RefusalCard({ entry, onResolved }: RefusalCardProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { outbox } = useAccountScope();
  const [isConfirming, setIsConfirming] = useState(false);

  function retryEntry(): void {
    outbox.retryRefused(entry.id);
    onResolved?.();
  }

  function discardEntry(): void {
    // A session is the only write that the user cannot simply make again.
    if (entry.command.type === 'createSession' && !isConfirming) {
      setIsConfirming(true);
      return;
    }
    outbox.discard(entry.id);
    onResolved?.();
  }

  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">{describeCommand(entry.command, localization)}</Text>
      {entry.refusal && (
        <FieldError
          message={isConfirming ? t('sync.discardTitle') : describeFailure(entry.refusal, t)}
        />
      )}
      <View style={styles.actions}>
        <Button
          label={t(isConfirming ? 'sync.keep' : 'common.retry')}
          icon={isConfirming ? undefined : RotateCw}
          variant="secondary"
          size="medium"
          onPress={isConfirming ? () => setIsConfirming(false) : retryEntry}
          style={styles.action}
        />
        <Button
          label={t('common.discard')}
          icon={Trash}
          variant={isConfirming ? 'primary' : 'destructive'}
          tone="error"
          size="medium"
          onPress={discardEntry}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1 },
});
