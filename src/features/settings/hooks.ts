import { useStore } from 'zustand';

import { createRequiredContext } from '@/shared/create-required-context';

import type { Settings, SettingsService } from './settings-service';

export const [SettingsContext, useSettingsService] =
  createRequiredContext<SettingsService>('SettingsContext');

export function useSettings(): Settings {
  return useStore(useSettingsService().store);
}
