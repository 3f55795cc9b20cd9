import { createCountSchema, createLevelSchema, toInputText } from './numberFields';

const ENGLISH_LOCALE = { languageTag: 'en-US', decimalSeparator: '.' };
const GERMAN_LOCALE = { languageTag: 'de-DE', decimalSeparator: ',' };

const listMessages = (schema, text) =>
  schema.safeParse(text).error.issues.map(({ message }) => message);

describe('toInputText', () => {
  it.each([
    [12345.5, '.', '12345.5'],
    [1.234, ',', '1,234'],
    [2.5, '٫', '2.5'],
    [0.1 + 0.2, '.', '0.3'],
    [1e-7, '.', '0.0000001'],
  ])('writes %d with the separator "%s" as %s', (value, decimalSeparator, expected) => {
    expect(toInputText(value, decimalSeparator)).toBe(expected);
  });
});

describe('createLevelSchema', () => {
  it('accepts 0', () => {
    expect(createLevelSchema(ENGLISH_LOCALE).parse('0')).toBe(0);
  });

  it.each(['', '1.2.3', 'abc', '1e400', '-1'])('gives one message for "%s"', (text) => {
    expect(listMessages(createLevelSchema(ENGLISH_LOCALE), text)).toEqual([
      'Enter the amount left as a number, 0 or more.',
    ]);
  });
});

describe('createCountSchema', () => {
  it('accepts its maximum', () => {
    expect(createCountSchema(ENGLISH_LOCALE, 12).parse(' 12 ')).toBe(12);
  });

  it.each(['0', '1.5'])('refuses "%s"', (text) => {
    expect(listMessages(createCountSchema(ENGLISH_LOCALE, 12), text)).toEqual([
      'Enter a whole number from 1 to 12.',
    ]);
  });

  it('names an exceeded maximum in the format of the locale', () => {
    expect(listMessages(createCountSchema(GERMAN_LOCALE, 5000), '5001')).toEqual([
      'Enter 5.000 or less.',
    ]);
  });
});
