import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Illustration, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { useIsLargeText } from '@/shared/use-is-large-text';

/** The empty state. It is compact, so that it fits between the month and the tab bar. */
export function NoHistoryCard(): ReactElement {
  const { t } = useLocalization();
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {!isLargeText && <Illustration name="calendar" width={92} />}
        <View style={styles.text}>
          <Text role="heading" variant="bodyStrong">
            {t('statistics.emptyTitle')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('calendar.emptyText')}
          </Text>
        </View>
      </View>
      <Button
        label={t('statistics.startFocusing')}
        icon={Timer}
        size="medium"
        onPress={() => router.navigate('/')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
