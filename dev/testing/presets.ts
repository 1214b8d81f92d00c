import type { Preset, PresetFields } from '@/shared/api/types';

import { createFakeUuid } from '../fakes/uuid';

export function buildPreset(fields: Partial<PresetFields> = {}): Preset {
  const durations = { workMin: 50, breakMin: 10, longBreakMin: 30, longEvery: 4, rounds: 2 };
  return { id: createFakeUuid(), name: 'Thesis', ...durations, ...fields };
}
