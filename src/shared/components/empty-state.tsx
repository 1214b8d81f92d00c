import type { LucideIcon } from 'lucide-react-native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { Illustration, type IllustrationName } from './artwork/illustration';
import { Button } from './button';
import { Text } from './text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  text?: string;
  action?: { label: string; icon?: LucideIcon; onPress(): void };
}

export function EmptyState({ illustration, title, text, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Illustration name={illustration} />
      <Text role="heading" variant="headline" align="center" style={styles.text}>
        {title}
      </Text>
      {text !== undefined && (
        <Text color="textSecondary" align="center" style={styles.text}>
          {text}
        </Text>
      )}
      {action && <Button {...action} size="medium" style={styles.action} />}
    </View>
  );
}

interface ErrorStateProps {
  message: string;
  onRetry(): void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useLocalization();
  return (
    <EmptyState
      illustration="offline"
      title={message}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: { maxWidth: 320 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
