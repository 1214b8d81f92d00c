const light = {
  background: '#F4F4F5',
  card: '#FFFFFF',
  cardBorder: '#FFFFFF00',
  sheet: '#F4F4F5',
  field: '#E9E9EC',
  /** The selected segment of a control that lies on `field`. */
  thumb: '#FFFFFF',
  separator: '#18181B14',
  backdrop: '#0A0A0C73',
  shadow: '#18181B24',
  text: '#18181B',
  textSecondary: '#5F5F6A',
  /** Text on any tone's `color`. */
  onAccent: '#FFFFFF',
  /** Avatar initials and the toggle's knob. */
  white: '#FFFFFF',
  toggleOn: '#08775A',
  toggleOff: '#D4D4D9',
  work: '#C9331C',
  workTint: '#FCE9E5',
  shortBreak: '#08775A',
  shortBreakTint: '#DDF4EB',
  longBreak: '#3556C4',
  longBreakTint: '#E4EAFC',
  streak: '#A84E08',
  streakTint: '#FDEFDC',
  stem: '#08775A',
  chartBar: '#EFA99C',
  calendarLevel1: '#FCE9E5',
  calendarLevel2: '#F8CBC1',
  calendarLevel3: '#F09A88',
};

type Palette = typeof light;

const dark: Palette = {
  background: '#0A0A0C',
  card: '#19191E',
  cardBorder: '#FFFFFF14',
  sheet: '#111115',
  field: '#232329',
  thumb: '#3A3A43',
  separator: '#FFFFFF14',
  backdrop: '#000000A6',
  shadow: '#00000066',
  text: '#F4F4F5',
  textSecondary: '#A1A1AC',
  onAccent: '#1C0703',
  white: '#FFFFFF',
  toggleOn: '#0E9470',
  toggleOff: '#3A3A43',
  work: '#FF7259',
  workTint: '#3A1913',
  shortBreak: '#3DD6A3',
  shortBreakTint: '#0C2F25',
  longBreak: '#8FAEFF',
  longBreakTint: '#18234A',
  streak: '#FDB055',
  streakTint: '#36230C',
  stem: '#1FAE82',
  chartBar: '#8A3D30',
  calendarLevel1: '#3A1913',
  calendarLevel2: '#5E271D',
  calendarLevel3: '#96402F',
};

export const TONES = [
  'work',
  'shortBreak',
  'longBreak',
  'streak',
  'success',
  'error',
  'info',
  'warning',
  'neutral',
] as const;

export type Tone = (typeof TONES)[number];
export type ColorScheme = 'light' | 'dark';
export type Colors = Palette & Record<Tone | `${Tone}Tint`, string>;
export type ColorName = keyof Colors;

function addStatusColors(palette: Palette): Colors {
  return {
    ...palette,
    success: palette.shortBreak,
    successTint: palette.shortBreakTint,
    error: palette.work,
    errorTint: palette.workTint,
    info: palette.longBreak,
    infoTint: palette.longBreakTint,
    warning: palette.streak,
    warningTint: palette.streakTint,
    neutral: palette.textSecondary,
    neutralTint: palette.field,
  };
}

export const colorsByScheme: Record<ColorScheme, Colors> = {
  light: addStatusColors(light),
  dark: addStatusColors(dark),
};

/** Backgrounds for a white initial, the same in both schemes. */
export const AVATAR_COLORS = [
  '#B4357A',
  '#3556C4',
  '#08775A',
  '#A84E08',
  '#0E7490',
  '#6D42C7',
  '#52525B',
] as const;

/** Fills for the logo and the illustrations, the same in both schemes. */
export const ARTWORK_COLORS = {
  unripe: '#A5C94F',
  ripening: '#F59E33',
  face: '#2B0D07',
  highlight: '#FFFFFF',
} as const;
