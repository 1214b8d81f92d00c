import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import type { TextStyle } from 'react-native';

/** The argument for expo-font's `useFonts`. */
export const fonts = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
};

/** Each weight is its own family, because Android ignores `fontWeight` for a loaded font. */
export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} satisfies Record<string, keyof typeof fonts>;

const { medium, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
  title: { fontFamily: extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  headline: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  bodyLarge: { fontFamily: medium, fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  microStrong: { fontFamily: bold, fontSize: 11, lineHeight: 15 },
  micro: { fontFamily: semiBold, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
