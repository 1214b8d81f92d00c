import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { AccessibilityInfo } from 'react-native';

import { useLocalization } from '@/shared/i18n';

import { usePresets, usePresetService } from './hooks';

export interface MoveAction {
  name: 'moveUp' | 'moveDown';
  label: string;
  icon: LucideIcon;
  movePreset(): void;
}

const MOVES = [
  { name: 'moveUp', icon: ArrowUp, offset: -1 },
  { name: 'moveDown', icon: ArrowDown, offset: 1 },
] as const;

/** The moves that are possible for `presetId`: the alternative to dragging. */
export function useMoveActions(presetId: string): MoveAction[] {
  const { t } = useLocalization();
  const presetService = usePresetService();
  const presets = usePresets();
  const index = presets.findIndex(({ id }) => id === presetId);
  const preset = presets[index];
  if (!preset) return [];

  return MOVES.filter(({ offset }) => presets[index + offset]).map(({ name, icon, offset }) => ({
    name,
    icon,
    label: t(`presets.${name}`),
    movePreset() {
      presetService.movePreset(index, index + offset);
      const values = { name: preset.name, position: index + offset + 1, total: presets.length };
      AccessibilityInfo.announceForAccessibility(t('presets.moved', values));
    },
  }));
}

export function openPresetForm(presetId: string): void {
  router.navigate(`/presets/${presetId}`);
}
