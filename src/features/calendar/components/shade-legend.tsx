import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing, useTheme } from '@/shared/theme';

import { GOAL_LEVEL, type ShadeLevel } from '../month-grid';

const LEVELS_BELOW_GOAL = [0, 1, 2, 3] as const;

function Swatch({ level }: { level: ShadeLevel }): ReactElement {
  const backgroundColor = useTheme().calendarLevels[level].background;
  return <View style={[styles.swatch, { backgroundColor }]} />;
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <Text variant="micro" color="textSecondary">
      {text}
    </Text>
  );
}

/** Hidden from screen readers, because each day reads out its own value. */
export function ShadeLegend(): ReactElement {
  const { t } = useLocalization();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.item}>
        <Caption text={t('calendar.less')} />
        {LEVELS_BELOW_GOAL.map((level) => (
          <Swatch key={level} level={level} />
        ))}
        <Caption text={t('calendar.more')} />
      </View>
      <View style={styles.item}>
        <Swatch level={GOAL_LEVEL} />
        <Caption text={t('statistics.goalReached')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 12, height: 12, borderRadius: 4 },
});
