import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/shared/theme';

import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <CircleAlert size={16} color={colors.error} />
      <Text variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
});
