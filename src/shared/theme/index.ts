export { ARTWORK_COLORS, AVATAR_COLORS } from './colors';
export type { ColorName, Colors, ColorScheme, Tone } from './colors';
export { createThemedStyles } from './create-themed-styles';
export { ThemeProvider, useTheme, type ThemePreference } from './theme-provider';
export type { Theme, ToneColors } from './themes';
export { DISABLED_OPACITY, motion, radius, sizes, spacing } from './tokens';
export { fontFamilies, fonts, typography, type TextVariant } from './typography';
