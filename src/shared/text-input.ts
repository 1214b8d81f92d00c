import * as v from 'valibot';

import type { MessageKey } from '@/shared/i18n';

// The rules for text as people type it. Each schema's error message is a `MessageKey`.

/** Lower-cases A to Z only, so that the Turkish `I` and `İ` rules never apply. */
function toAsciiLowerCase(text: string): string {
  return text.replace(/[A-Z]/g, (letter) => letter.toLowerCase());
}

/** Drops zero-width spaces and direction marks, which copied text can carry. */
function removeFormatCharacters(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

export const emailSchema = v.pipe(
  v.string(),
  v.transform(removeFormatCharacters),
  v.trim(),
  v.transform(toAsciiLowerCase),
  v.maxLength(254, 'errors.invalid_email' satisfies MessageKey),
  v.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'errors.invalid_email' satisfies MessageKey),
);

export const usernameSchema = v.pipe(
  v.string(),
  v.transform(removeFormatCharacters),
  v.trim(),
  v.transform((text) => toAsciiLowerCase(text).replace(/^@/, '')),
  v.regex(/^[a-z0-9_]{3,20}$/, 'errors.invalid_username' satisfies MessageKey),
);

/** A display or preset name: trimmed, NFC-normalized, and measured in code points. */
export function createNameSchema(
  minLength: number,
  maxLength: number,
  lengthMessage: MessageKey,
): v.GenericSchema<string, string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.normalize('NFC'),
    v.check((name) => !/\p{Cc}/u.test(name), 'errors.control_character' satisfies MessageKey),
    v.check((name) => removeFormatCharacters(name).trim() !== '', lengthMessage),
    v.check(
      (name) => [...name].length >= minLength && [...name].length <= maxLength,
      lengthMessage,
    ),
  );
}
