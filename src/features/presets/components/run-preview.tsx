import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import type { PresetFields } from '@/shared/api';
import { Card, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { listRunPhases, type PlannedPhase } from '../describe-plan';
import { numberFieldsSchema } from '../preset-fields';
import { RunTimeline } from './run-timeline';

function sumLengthSec(phases: PlannedPhase[]): number {
  return phases.reduce((sum, { lengthSec }) => sum + lengthSec, 0);
}

/** The run that the form's current values describe. */
export function RunPreview({ control }: { control: Control<PresetFields> }): ReactElement {
  const { t, formatDuration } = useLocalization();
  const result = v.safeParse(numberFieldsSchema, useWatch({ control }));
  if (!result.success) {
    return (
      <Card style={styles.card}>
        <Text variant="caption" color="textSecondary" align="center">
          {t('presets.previewUnavailable')}
        </Text>
      </Card>
    );
  }

  const phases = listRunPhases({ ...result.output, preset: null });
  const focusSec = sumLengthSec(phases.filter(({ kind }) => kind === 'work'));
  return (
    <Card accessible style={styles.card}>
      <View style={styles.totals}>
        <Text variant="bodyStrong">
          {t('presets.focusTotal', { duration: formatDuration(focusSec) })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('presets.runTotal', { duration: formatDuration(sumLengthSec(phases)) })}
        </Text>
      </View>
      <RunTimeline phases={phases} height={22} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', gap: spacing.md, minHeight: 86 },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
