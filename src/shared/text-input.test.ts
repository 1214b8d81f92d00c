import * as v from 'valibot';

import { createNameSchema, emailSchema, usernameSchema } from './text-input';

function getErrorMessage(schema: v.GenericSchema<string, string>, text: string) {
  return v.safeParse(schema, text).issues?.[0].message;
}

describe('emailSchema', () => {
  it.each([
    ['INFO@example.com', 'info@example.com'],
    ['  defne@example.com\n', 'defne@example.com'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(v.parse(emailSchema, text)).toBe(expected);
  });

  it.each(['', 'defne', 'defne@example', 'de fne@example.com', `${'a'.repeat(243)}@example.com`])(
    'refuses %j',
    (text) => {
      expect(getErrorMessage(emailSchema, text)).toBe('errors.invalid_email');
    },
  );
});

describe('usernameSchema', () => {
  it.each([
    ['ILKER', 'ilker'],
    [' @Can_K ', 'can_k'],
    ['abc', 'abc'],
    ['a'.repeat(20), 'a'.repeat(20)],
  ])('normalizes %j to %j', (text, expected) => {
    expect(v.parse(usernameSchema, text)).toBe(expected);
  });

  // Unicode lower-casing would turn the Kelvin sign, U+212A, into an ASCII k.
  it.each(['ılker', 'İlker', '\u212Aaan', 'ab', '@ab', 'a'.repeat(21), 'can k', 'can.k', '@@can'])(
    'refuses %j with the rule',
    (text) => {
      expect(getErrorMessage(usernameSchema, text)).toBe('errors.invalid_username');
    },
  );
});

describe('createNameSchema', () => {
  const schema = createNameSchema(2, 30, 'profile.displayNameLength');

  it('trims and composes the name', () => {
    expect(v.parse(schema, ' S\u0327ule ')).toBe('Şule');
  });

  it.each(['Su', 'a'.repeat(30), '🍅'.repeat(30), 'g\u0306'.repeat(30)])(
    'counts code points after composing, and accepts %j',
    (text) => {
      expect(v.is(schema, text)).toBe(true);
    },
  );

  it.each(['', '   ', 'S', '🍅', 'a'.repeat(31)])('refuses the length of %j', (text) => {
    expect(getErrorMessage(schema, text)).toBe('profile.displayNameLength');
  });

  it.each(['De\nfne', 'De\tfne', 'De\u0000fne'])('refuses the control character in %j', (text) => {
    expect(getErrorMessage(schema, text)).toBe('errors.control_character');
  });
});

describe('invisible characters', () => {
  it('are dropped from a pasted email', () => {
    expect(v.parse(emailSchema, '\u202Ainfo@example.com\u200B')).toBe('info@example.com');
  });

  it('are dropped from a pasted username', () => {
    expect(v.parse(usernameSchema, '\u200E@ilker')).toBe('ilker');
  });

  it('do not make a name by themselves', () => {
    expect(v.is(createNameSchema(2, 30, 'profile.displayNameLength'), '\u200B\u200B')).toBe(false);
  });
});
