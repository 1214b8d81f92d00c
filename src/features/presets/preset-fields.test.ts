import * as v from 'valibot';

import { DEFAULT_FIELDS, presetFieldsSchema } from './preset-fields';

function parseFields(fields) {
  return v.safeParse(presetFieldsSchema, { ...DEFAULT_FIELDS, name: 'Thesis', ...fields });
}

describe.each([
  ['workMin', 1, 180],
  ['breakMin', 0, 60],
  ['longBreakMin', 0, 90],
  ['longEvery', 1, 10],
  ['rounds', 1, 20],
])('%s', (fieldName, min, max) => {
  test.each([min, max])('accepts %d', (value) => {
    expect(parseFields({ [fieldName]: value }).success).toBe(true);
  });

  test.each([min - 1, max + 1, min + 0.5, NaN])('refuses %d', (value) => {
    expect(parseFields({ [fieldName]: value }).success).toBe(false);
  });
});

describe('name', () => {
  test.each(['a', '🍅'.repeat(40)])('accepts %s', (name) => {
    expect(parseFields({ name }).success).toBe(true);
  });

  test.each(['', '   ', 'a'.repeat(41), 'two\nlines'])('refuses %j', (name) => {
    expect(parseFields({ name }).success).toBe(false);
  });

  test('is trimmed and normalized', () => {
    expect(parseFields({ name: ' O\u0308dev ' }).output.name).toBe('Ödev');
  });
});
