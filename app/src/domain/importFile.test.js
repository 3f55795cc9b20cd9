import { UserInputError } from '../utils/errors';
import { assertImportSize, parseExportFile } from './importFile';
import sample from './tests/exportVersion1.json';

const sampleText = JSON.stringify(sample);

function parseWith(overrides) {
  return parseExportFile(JSON.stringify({ ...sample, ...overrides }));
}

function parseWithRow(table, fields) {
  return parseWith({ [table]: [{ ...sample[table][0], ...fields }] });
}

function reverseKeys(_key, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('parseExportFile', () => {
  it('reads every field of a version 1 file', () => {
    expect(parseExportFile(sampleText)).toEqual({
      user: expect.objectContaining({ bufferDays: 3, defaultLeadDays: 4, digestEnabled: true }),
      deliveries: [{ ...sample.deliveries[0], userId: undefined }],
      readings: sample.readings,
      ledgerEntries: [{ ...sample.ledgerEntries[0], userId: undefined }],
    });
  });

  it.each([
    ['a byte order mark', `\uFEFF${sampleText}`],
    ['CRLF line ends', `${JSON.stringify(sample, null, 2)}\n`.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(sample, null, '\t')],
    ['another key order', JSON.stringify(sample, reverseKeys)],
  ])('reads a copy with %s as the original', (_variant, text) => {
    expect(parseExportFile(text)).toEqual(parseExportFile(sampleText));
  });

  it.each(['2027-02-03T08:00:00Z', '2027-02-03T10:00:00+02:00'])(
    'reads the instant %s in UTC, with milliseconds',
    (takenAt) => {
      const { readings } = parseWithRow('readings', { takenAt });
      expect(readings[0].takenAt).toBe('2027-02-03T08:00:00.000Z');
    },
  );

  it('reads a missing nullable field as null', () => {
    expect(parseWithRow('deliveries', { category: undefined }).deliveries[0].category).toBeNull();
  });
});

describe('a file that cannot be imported', () => {
  it.each(['', 'recordType,name', 'null', '[]', '{}', '{"formatVersion":0}'])(
    'refuses %j as not an export',
    (text) => {
      expect(() => parseExportFile(text)).toThrow('This file is not a Tideover export.');
    },
  );

  it('says that a truncated export is damaged', () => {
    expect(() => parseExportFile(sampleText.slice(0, 500))).toThrow('damaged or incomplete');
  });

  it('names a newer format version', () => {
    expect(() => parseExportFile('{"formatVersion":2}')).toThrow('a newer version of Tideover');
  });

  it.each([
    ['deliveries', 'name', ' ', 'delivery 1'],
    ['deliveries', 'name', 'a\u0000', 'delivery 1'],
    ['deliveries', 'name', '\uD83D', 'delivery 1'],
    ['deliveries', 'packageQty', '30', 'delivery 1'],
    ['deliveries', 'nextProcessDate', '2027-02-30', 'delivery 1'],
    ['deliveries', 'nextProcessDate', '0000-01-01', 'delivery 1'],
    ['deliveries', 'nextArrivalDate', '2027-03-30', 'delivery 1'],
    ['deliveries', 'keptProcessDate', '2100-01-01', 'delivery 1'],
    ['deliveries', 'retailerUrl', 'http://example.com', 'delivery 1'],
    ['readings', 'remaining', -1, 'reading 1'],
    ['readings', 'takenAt', '2100-01-01T00:00:00.000Z', 'reading 1'],
    ['readings', 'takenAt', '2099-12-31T23:00:00-01:00', 'reading 1'],
    ['ledgerEntries', 'currency', undefined, 'ledger entry 1'],
  ])('names the field and the row when %s.%s is %j', (table, fieldName, value, rowLabel) => {
    expect(() => parseWithRow(table, { [fieldName]: value })).toThrow(
      `This export cannot be imported: "${fieldName}" is missing or not valid in ${rowLabel}.`,
    );
  });

  it.each([
    ['the list "readings" is missing', { readings: undefined }],
    ['"id" is missing or not valid in reading 2', { readings: [...sample.readings, null] }],
    ['"bufferDays" is missing or not valid in the settings', { user: undefined }],
    ['the delivery of reading 1 is missing', { deliveries: [] }],
    ['two deliveries have the same "id"', { deliveries: Array(2).fill(sample.deliveries[0]) }],
  ])('says that %s', (expected, overrides) => {
    expect(() => parseWith(overrides)).toThrow(expected);
  });
});

describe('assertImportSize', () => {
  it('accepts 20 MB', () => {
    expect(() => assertImportSize(20_971_520)).not.toThrow();
  });

  it('refuses one byte more', () => {
    expect(() => assertImportSize(20_971_521)).toThrow(
      new UserInputError('This file is larger than 20 MB, the most that Tideover can import.'),
    );
  });
});
