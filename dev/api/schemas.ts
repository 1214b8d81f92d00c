import * as v from 'valibot';

import { isSupportedTimeZone } from '@/shared/time';

export const uuidSchema = v.pipe(v.string(), v.uuid());
export const localDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((localDate) => new Date(localDate).toJSON()?.startsWith(localDate)),
);
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const timeZoneSchema = v.pipe(v.string(), v.nonEmpty(), v.check(isSupportedTimeZone));
export const languageSchema = v.picklist(['en', 'tr']);

export function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

/** The bounds count code points, after trimming and NFC normalization. */
export function createNameSchema(minLength: number, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.normalize('NFC'),
    v.check((name) => [...name].length >= minLength && [...name].length <= maxLength),
    v.check((name) => !/\p{Cc}/u.test(name)),
  );
}

export function normalizeIdentifier(text: string): string {
  return text.trim().replace(/[A-Z]/g, (letter) => letter.toLowerCase());
}

export function normalizeUsername(text: string): string {
  return normalizeIdentifier(text).replace(/^@/, '');
}
