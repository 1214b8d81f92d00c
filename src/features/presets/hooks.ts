import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createPresetPlan, POMODORO_PLAN, type Plan } from '@/features/timer';
import { createRequiredContext } from '@/shared/create-required-context';

import type { ListedPreset } from './preset-list';
import type { PresetService } from './preset-service';

export const [PresetsContext, usePresetService] =
  createRequiredContext<PresetService>('PresetsContext');

export function usePresets(): ListedPreset[] {
  return useStore(usePresetService().store, (state) => state.presets);
}

/** The plan of the next run: the selected preset's, or Pomodoro when that preset is gone. */
export function useSelectedPlan(): Plan {
  const preset = useStore(usePresetService().store, ({ presets, selectedPresetId }) =>
    presets.find(({ id }) => id === selectedPresetId),
  );
  return useMemo(() => (preset ? createPresetPlan(preset) : POMODORO_PLAN), [preset]);
}
