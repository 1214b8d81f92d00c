import * as v from 'valibot';

import type { ApiSchemas, Preset } from '@/shared/api/types';

import type { Account } from '../database';
import { NO_CONTENT, parseInput, Refusal, type ApiResponse } from '../http';
import type { Routes } from '../route';
import { createIntegerSchema, createNameSchema, uuidSchema } from '../schemas';

const MAX_PRESET_COUNT = 50;

const fieldsSchema = v.object({
  name: createNameSchema(1, 40),
  workMin: createIntegerSchema(1, 180),
  breakMin: createIntegerSchema(0, 60),
  longBreakMin: createIntegerSchema(0, 90),
  longEvery: createIntegerSchema(1, 10),
  rounds: createIntegerSchema(1, 20),
});
const creationSchema = v.object({ ...fieldsSchema.entries, id: uuidSchema });
const orderSchema = v.object({ ids: v.pipe(v.array(uuidSchema), v.maxLength(100)) });

function toStoredPreset(account: Account, preset: Preset): ApiSchemas['Preset'] {
  return { ...preset, ownerId: account.id, order: Math.max(0, account.presets.indexOf(preset)) };
}

function listPresets(account: Account): ApiResponse {
  const presets = account.presets.map((preset) => toStoredPreset(account, preset));
  return { status: 200, body: { presets } };
}

export const presetRoutes: Routes = {
  'GET /presets': ({ account }) => listPresets(account),

  'POST /presets'({ account, body }) {
    const preset = parseInput(creationSchema, body);
    const existing = account.presets.find(({ id }) => id === preset.id);
    if (existing || account.presetTombstones.has(preset.id)) {
      return { status: 200, body: toStoredPreset(account, existing ?? preset) };
    }
    if (account.presets.length >= MAX_PRESET_COUNT) throw new Refusal('preset_limit');
    account.presets.push(preset);
    return { status: 201, body: toStoredPreset(account, preset) };
  },

  'PUT /presets'({ account, body }) {
    const { ids } = parseInput(orderSchema, body);
    const getRank = ({ id }: Preset): number => (ids.includes(id) ? ids.indexOf(id) : ids.length);
    account.presets.sort((first, second) => getRank(first) - getRank(second));
    return listPresets(account);
  },

  'PUT /presets/:id'({ account, body, pathParameters }) {
    const fields = parseInput(fieldsSchema, body);
    const preset = account.presets.find(({ id }) => id === pathParameters[0]);
    if (!preset) throw new Refusal('not_found');
    return { status: 200, body: toStoredPreset(account, Object.assign(preset, fields)) };
  },

  'DELETE /presets/:id'({ account, pathParameters }) {
    const presetId = parseInput(uuidSchema, pathParameters[0]);
    account.presets = account.presets.filter(({ id }) => id !== presetId);
    account.presetTombstones.add(presetId);
    return NO_CONTENT;
  },
};
