import { AVATAR_COLORS, TONES } from './colors';
import { themes } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findUnreadablePairs(foregrounds: readonly string[], backgrounds: readonly string[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds
      .map((background) => ({ foreground, background, ratio: getContrast(foreground, background) }))
      .filter(({ ratio }) => ratio < MIN_TEXT_CONTRAST),
  );
}

test('the formula gives the reference ratios', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each(Object.values(themes))('the $scheme theme', ({ colors, tones, calendarLevels }) => {
  const surfaces = [colors.background, colors.card, colors.sheet];

  test('text and secondary text are readable on every surface and tint', () => {
    const backgrounds = [...surfaces, colors.field, ...TONES.map((tone) => tones[tone].tint)];
    expect(findUnreadablePairs([colors.text, colors.textSecondary], backgrounds)).toEqual([]);
  });

  test('text is readable on a selected segment and a toast', () => {
    expect(findUnreadablePairs([colors.text], [colors.thumb])).toEqual([]);
  });

  test.each(TONES)('%s is readable on its tint and on every surface', (tone) => {
    expect(findUnreadablePairs([tones[tone].color], [tones[tone].tint, ...surfaces])).toEqual([]);
  });

  test('onAccent is readable on every tone', () => {
    const backgrounds = TONES.map((tone) => tones[tone].color);
    expect(findUnreadablePairs([colors.onAccent], backgrounds)).toEqual([]);
  });

  test.each(Object.entries(calendarLevels))('calendar level %s is readable', (_, level) => {
    expect(findUnreadablePairs([level.text], [level.background])).toEqual([]);
  });

  test('an initial is readable on every avatar color', () => {
    expect(findUnreadablePairs([colors.white], AVATAR_COLORS)).toEqual([]);
  });
});
