import type { PhaseKind } from './engine';

export const PHASE_TONES = { work: 'work', short: 'shortBreak', long: 'longBreak' } as const;

export type PhaseTone = (typeof PHASE_TONES)[PhaseKind];
