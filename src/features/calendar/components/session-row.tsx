import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ListedSession } from '@/features/history';
import { IconButton, Pill, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { useIsLargeText } from '@/shared/use-is-large-text';

import { createSessionLabels } from '../session-labels';

export const SESSION_ROW_HEIGHT = 56;

interface SessionRowProps {
  session: ListedSession;
  onDelete(): void;
}

export function SessionRow({ session, onDelete }: SessionRowProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { time, mode, duration } = createSessionLabels(session, localization);
  const isInline = !useIsLargeText();
  const labelParts = [time, mode, duration, ...(session.isPending ? [t('common.pending')] : [])];

  return (
    <View style={styles.row}>
      <View
        accessible
        role="group"
        aria-label={labelParts.join(', ')}
        style={[styles.content, isInline && styles.inlineContent]}
      >
        <Text variant="bodyStrong" isTabular>
          {time}
        </Text>
        <View style={[styles.mode, isInline && styles.inlineMode]}>
          <Text variant="label" color="textSecondary" numberOfLines={2} style={styles.modeName}>
            {mode}
          </Text>
          {session.isPending && <Pill label={t('common.pending')} tone="warning" size="small" />}
        </View>
        <Text variant="bodyStrong">{duration}</Text>
      </View>
      <IconButton
        icon={Trash}
        label={t('calendar.deleteSession', { time })}
        variant="plain"
        color="textSecondary"
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SESSION_ROW_HEIGHT,
    marginRight: -spacing.md,
  },
  content: { flex: 1, paddingVertical: spacing.sm },
  inlineContent: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mode: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  inlineMode: { flex: 1 },
  modeName: { flexShrink: 1 },
});
