import { useIsFocused } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimer, useTimerState } from '@/features/timer';
import { Button, Illustration, Sheet, StatTile, Text, TileGrid } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { getPlanName } from '../describe-plan';

/** The total of a preset's completed run, until the user dismisses it. */
export function RunSummarySheet(): ReactElement | null {
  const { t, formatDuration, formatNumber } = useLocalization();
  const timer = useTimer();
  const timerState = useTimerState();
  const isFocused = useIsFocused();
  const finishedRun = timerState.status === 'idle' ? timerState.finishedRun : null;
  // The last run stays on screen during the sheet's exit animation.
  const [run, setRun] = useState(finishedRun);
  if (finishedRun && finishedRun !== run) setRun(finishedRun);
  if (!run) return null;

  function dismissSummary(): void {
    timer.dispatch({ type: 'dismissSummary' });
  }

  return (
    <Sheet
      isOpen={finishedRun !== null && isFocused}
      title={t('presets.summaryTitle')}
      onClose={dismissSummary}
    >
      <View style={styles.heading}>
        <Illustration name="celebration" />
        <Text variant="headline" align="center">
          {getPlanName(run.plan, t)}
        </Text>
      </View>
      <TileGrid>
        <StatTile
          icon={Timer}
          tone="work"
          value={formatDuration(run.loggedSec)}
          label={t('presets.summaryFocus')}
        />
        <StatTile
          icon={Target}
          tone="streak"
          value={formatNumber(run.completedBlockCount)}
          label={t('presets.summaryRounds', { count: run.completedBlockCount })}
        />
      </TileGrid>
      <Button label={t('common.done')} onPress={dismissSummary} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
});
