import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { createPresetPlan } from '@/features/timer';
import { useAdapters } from '@/shared/adapters';
import { Card, IconButton, Pill, PressableScale, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { describePlan, listRunPhases } from '../describe-plan';
import type { ListedPreset } from '../preset-list';
import { openPresetForm, useMoveActions } from '../preset-actions';
import { RunTimeline } from './run-timeline';

export const DRAG_DELAY_MS = 300;

interface PresetCardProps {
  preset: ListedPreset;
  onOpenOptions(): void;
}

export function PresetCard({ preset, onOpenOptions }: PresetCardProps): ReactElement {
  const { t } = useLocalization();
  const { haptics } = useAdapters();
  const startDrag = useReorderableDrag();
  const moveActions = useMoveActions(preset.id);
  const plan = createPresetPlan(preset);

  return (
    <Card style={styles.card}>
      <PressableScale
        accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
        delayLongPress={DRAG_DELAY_MS}
        style={styles.content}
        onAccessibilityAction={({ nativeEvent }) =>
          moveActions.find(({ name }) => name === nativeEvent.actionName)?.movePreset()
        }
        onLongPress={() => {
          haptics.trigger('selection');
          startDrag();
        }}
        onPress={() => openPresetForm(preset.id)}
      >
        <View style={styles.heading}>
          <Text variant="headline" style={styles.name}>
            {preset.name}
          </Text>
          {preset.isPending && <Pill label={t('common.pending')} tone="warning" size="small" />}
        </View>
        <Text variant="caption" color="textSecondary" style={styles.description}>
          {describePlan(plan, t)}
        </Text>
        <RunTimeline phases={listRunPhases(plan)} height={8} />
      </PressableScale>
      <IconButton
        icon={Ellipsis}
        label={t('presets.options', { name: preset.name })}
        variant="plain"
        color="textSecondary"
        style={styles.options}
        onPress={onOpenOptions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: spacing.md },
  content: { gap: spacing.xs, padding: spacing.lg },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.xxl,
  },
  name: { flexShrink: 1 },
  description: { marginBottom: spacing.sm },
  options: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
