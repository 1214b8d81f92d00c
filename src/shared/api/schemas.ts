import * as v from 'valibot';

import { LANGUAGES } from '@/shared/i18n/language';

import type { ApiSchemas, Preset, PublicUser, Session, User } from './types';

// These schemas validate API values that the device stores. Each is checked against the
// generated type, so a change to the contract fails the type check here.

export type Schema<Value> = v.GenericSchema<unknown, Value>;

export const localDateSchema = v.pipe(v.string(), v.isoDate());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const publicUserSchema = v.object({
  id: v.string(),
  username: v.string(),
  displayName: v.string(),
  avatarUrl: v.nullable(v.string()),
}) satisfies Schema<PublicUser>;

export const userSchema = v.object({
  ...publicUserSchema.entries,
  email: v.string(),
  dailyGoalMin: v.number(),
  language: v.picklist(LANGUAGES),
  timeZone: v.string(),
  createdAt: timestampSchema,
}) satisfies Schema<User>;

export const presetSchema = v.object({
  id: v.string(),
  name: v.string(),
  workMin: v.number(),
  breakMin: v.number(),
  longBreakMin: v.number(),
  longEvery: v.number(),
  rounds: v.number(),
}) satisfies Schema<Preset>;

export const sessionSchema = v.object({
  id: v.string(),
  mode: v.picklist(['pomodoro', 'custom']),
  presetId: v.nullable(v.string()),
  presetName: v.nullable(v.string()),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  focusSec: v.number(),
  localDate: localDateSchema,
  source: v.picklist(['live', 'recovered', 'offline']),
  timeZone: v.string(),
  intervals: v.array(v.object({ startedAt: timestampSchema, endedAt: timestampSchema })),
}) satisfies Schema<Session>;

export const historyReceiptSchema = v.object({
  dailyTotal: v.nullable(v.object({ localDate: localDateSchema, focusSec: v.number() })),
  historyVersion: v.number(),
}) satisfies Schema<ApiSchemas['HistoryReceipt']>;
