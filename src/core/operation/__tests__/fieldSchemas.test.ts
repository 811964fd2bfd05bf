import fc from 'fast-check';

import {
  callsignSchema,
  createNameSchema,
  optionalPasswordSchema,
  passwordSchema,
} from '../fieldSchemas';

describe('callsignSchema', () => {
  it.each([
    ['surrounding spaces', ' Viper-1 ', 'Viper-1'],
    ['repeated and non-breaking spaces', 'Red \u00A0 Fox', 'Red Fox'],
    ['Polish letters', 'Żubr', 'Żubr'],
    ['Chinese characters', '狼王', '狼王'],
    ['Devanagari vowel signs', 'चीता', 'चीता'],
    ['16 Cyrillic letters', 'Абвгдежзиклмнопр', 'Абвгдежзиклмнопр'],
    ['16 letters outside the Basic Multilingual Plane', '𠮷'.repeat(16), '𠮷'.repeat(16)],
    ['a combining accent', 'Jose\u0301', 'Jos\u00E9'],
  ])('should accept %s', (_, input, expected) => {
    expect(callsignSchema.parse(input)).toBe(expected);
  });

  it.each([
    ['V', 'Use at least 2 characters.'],
    ['Abcdefghijklmnopq', 'Use at most 16 characters.'],
    ['   ', 'Enter a callsign.'],
    ['Viper_1', "“_” isn't allowed. Use letters, digits, space or hyphen."],
    ['🐍', "“🐍” isn't allowed. Use letters, digits, space or hyphen."],
    [
      'Viper 1\uFE0F\u20E3',
      "An emoji or hidden character isn't allowed. Use letters, digits, space or hyphen.",
    ],
  ])('should reject %j with its cause', (input, expectedMessage) => {
    expect(callsignSchema.safeParse(input).error?.issues[0]?.message).toBe(expectedMessage);
  });
});

describe('createNameSchema', () => {
  const nameSchema = createNameSchema({ min: 3, max: 20 }, 'Enter a name.');

  it.each(['Night Raid #2', "O'Neill & <Sons> 5%", 'Raid 🏴‍☠️'])(
    'should keep %j unchanged',
    (name) => {
      expect(nameSchema.parse(name)).toBe(name);
    }
  );

  it.each([
    ['', 'Enter a name.'],
    ['\u200B\u200B\u200B', 'Enter a name.'],
    [' ab ', 'Use at least 3 characters.'],
    ['a'.repeat(21), 'Use at most 20 characters.'],
  ])('should reject %j with its cause', (input, expectedMessage) => {
    expect(nameSchema.safeParse(input).error?.issues[0]?.message).toBe(expectedMessage);
  });

  it.each([
    ['a NUL', 'Pine\u0000 Ridge'],
    ['bidirectional controls', '\u202APine Ridge\u202C'],
    ['a lone surrogate', 'Pine Ridge \uD83C'],
    ['a line break', 'Pine\r\nRidge'],
  ])('should normalize pasted text with %s', (_, input) => {
    expect(nameSchema.parse(input)).toBe('Pine Ridge');
  });

  it('should parse every accepted name to itself the second time', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', minLength: 3 }), (text) => {
        const result = nameSchema.safeParse(text);
        fc.pre(result.success);
        expect(nameSchema.parse(result.data)).toBe(result.data);
      }),
      { seed: 1 }
    );
  });
});

describe('passwordSchema', () => {
  it.each([
    ['trim surrounding spaces', ' pine ', 'pine'],
    ['straighten quotes', '“viper’s”', `"viper's"`],
    ['expand an em dash', 'pine—1', 'pine--1'],
    ['remove directional marks', '\u202Apine\u202C', 'pine'],
    ['keep inner spaces', 'pine  ridge', 'pine  ridge'],
    ['compose accents', 'cafe\u0301', 'caf\u00E9'],
  ])('should %s', (_, input, expected) => {
    expect(passwordSchema.parse(input)).toBe(expected);
  });

  it.each([
    ['    ', 'Enter a password.'],
    ['abc ', 'Use at least 4 characters.'],
    ['a'.repeat(33), 'Use at most 32 characters.'],
  ])('should reject %j with its cause', (input, expectedMessage) => {
    expect(passwordSchema.safeParse(input).error?.issues[0]?.message).toBe(expectedMessage);
  });
});

describe('optionalPasswordSchema', () => {
  it('should parse a blank field to null', () => {
    expect(optionalPasswordSchema.parse('  ')).toBeNull();
  });

  it('should reject a password that is too short', () => {
    expect(optionalPasswordSchema.safeParse('abc').error?.issues[0]?.message).toBe(
      'Use at least 4 characters.'
    );
  });
});
