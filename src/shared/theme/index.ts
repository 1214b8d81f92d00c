export { ARTWORK_COLORS, AVATAR_COLORS } from './colors';
export type { ColorName, Colors, Tone } from './colors';
export { createThemedStyles } from './create-themed-styles';
export { ThemeProvider, useTheme, type ThemePreference } from './theme-provider';
export type { ToneColors } from './themes';
export { DISABLED_OPACITY, motion, radius, sizes, spacing } from './tokens';
export { fontFamilies, fonts, typography, type TextVariant } from './typography';
