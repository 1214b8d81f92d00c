import * as v from 'valibot';

import type { PresetFields } from '@/shared/api';
import { createNameSchema } from '@/shared/text-input';

export const MAX_PRESET_COUNT = 50;

export type NumberFieldName = Exclude<keyof PresetFields, 'name'>;

export const FIELD_RANGES = {
  workMin: { min: 1, max: 180 },
  breakMin: { min: 0, max: 60 },
  longBreakMin: { min: 0, max: 90 },
  longEvery: { min: 1, max: 10 },
  rounds: { min: 1, max: 20 },
} satisfies Record<NumberFieldName, { min: number; max: number }>;

export const DEFAULT_FIELDS: PresetFields = {
  name: '',
  workMin: 50,
  breakMin: 10,
  longBreakMin: 30,
  longEvery: 2,
  rounds: 4,
};

function createRangeSchema(fieldName: NumberFieldName): v.GenericSchema<number> {
  const { min, max } = FIELD_RANGES[fieldName];
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const numberFieldsSchema = v.object({
  workMin: createRangeSchema('workMin'),
  breakMin: createRangeSchema('breakMin'),
  longBreakMin: createRangeSchema('longBreakMin'),
  longEvery: createRangeSchema('longEvery'),
  rounds: createRangeSchema('rounds'),
});

export const presetFieldsSchema = v.object({
  name: createNameSchema(1, 40, 'presets.nameError'),
  ...numberFieldsSchema.entries,
}) satisfies v.GenericSchema<PresetFields>;
