import { cloneElement, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { Text, useRefreshControl, useTabBarInset } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { usePresets, usePresetService } from '../hooks';
import type { ListedPreset } from '../preset-list';
import { DRAG_DELAY_MS, PresetCard } from './preset-card';

/** The pan starts just after the long press, which leaves swipe-back and pull to refresh working. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;

interface ReorderablePresetsProps {
  onOpenOptions(preset: ListedPreset): void;
}

export function ReorderablePresets({ onOpenOptions }: ReorderablePresetsProps): ReactElement {
  const { t } = useLocalization();
  const presetService = usePresetService();
  const presets = usePresets();
  const paddingBottom = useTabBarInset();
  const refreshControl = useRefreshControl(presetService.query.invalidate);
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);
  const [isDragging, setIsDragging] = useState(false);

  return (
    <ReorderableList
      data={presets}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <PresetCard preset={item} onOpenOptions={() => onOpenOptions(item)} />
      )}
      ListFooterComponent={
        presets.length > 1 ? (
          <Text variant="caption" color="textSecondary" align="center">
            {t('presets.reorderHint')}
          </Text>
        ) : null
      }
      contentContainerStyle={[styles.content, { paddingBottom }]}
      panGesture={panGesture}
      // On Android, dragging a card down would also pull the refresh indicator.
      refreshControl={refreshControl && cloneElement(refreshControl, { enabled: !isDragging })}
      onDragStart={() => {
        'worklet';
        scheduleOnRN(setIsDragging, true);
      }}
      onDragEnd={() => {
        'worklet';
        scheduleOnRN(setIsDragging, false);
      }}
      onReorder={({ from, to }) => presetService.movePreset(from, to)}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg } });
