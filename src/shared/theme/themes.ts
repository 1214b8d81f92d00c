import { colorsByScheme, TONES, type Colors, type ColorScheme, type Tone } from './colors';
import { motion, radius, sizes, spacing } from './tokens';
import { typography } from './typography';

export interface ToneColors {
  color: string;
  /** A background on which `color` is readable. */
  tint: string;
}

export interface CalendarLevel {
  background: string;
  text: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  /** By level: 0 is a day with no focus time, 4 a day on which the goal was reached. */
  calendarLevels: Record<0 | 1 | 2 | 3 | 4, CalendarLevel>;
  spacing: typeof spacing;
  radius: typeof radius;
  sizes: typeof sizes;
  typography: typeof typography;
  motion: typeof motion;
}

function createTheme(scheme: ColorScheme): Theme {
  const colors = colorsByScheme[scheme];
  const tones = Object.fromEntries(
    TONES.map((tone) => [tone, { color: colors[tone], tint: colors[`${tone}Tint`] }]),
  ) as Theme['tones'];
  const calendarLevels = {
    0: { background: colors.field, text: colors.text },
    1: { background: colors.calendarLevel1, text: colors.text },
    2: { background: colors.calendarLevel2, text: colors.text },
    3: { background: colors.calendarLevel3, text: colors.text },
    4: { background: colors.work, text: colors.onAccent },
  };
  return { scheme, colors, tones, calendarLevels, spacing, radius, sizes, typography, motion };
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};
