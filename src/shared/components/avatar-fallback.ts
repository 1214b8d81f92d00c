import type { Language } from '@/shared/i18n';
import { AVATAR_COLORS } from '@/shared/theme';

const FLAG = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
/** Combining marks, variation selectors, the keycap, skin tones and tag characters. */
const MODIFIER = '[\\u0300-\\u036F\\uFE0E\\uFE0F\\u20E3\\u{1F3FB}-\\u{1F3FF}\\u{E0020}-\\u{E007F}]';
/** Hermes has no `Intl.Segmenter`, so this approximates the first grapheme cluster. */
const FIRST_GRAPHEME = new RegExp(`^(?:${FLAG}|.)(?:${MODIFIER}|\\u200D.)*`, 'u');

/** Returns the first character of `displayName`, upper-cased by the rules of `language`. */
export function getInitial(displayName: string, language: Language): string {
  const grapheme = FIRST_GRAPHEME.exec(displayName.trim())?.[0] ?? '';
  return grapheme.toLocaleUpperCase(language);
}

export function getAvatarColor(userId: string): string {
  const checksum = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
}
