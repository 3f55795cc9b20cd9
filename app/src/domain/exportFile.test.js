import Papa from 'papaparse';
import { z } from 'zod';
import { createLedgerEntry, createReading, toInstant } from '../../tests/factories';
import { API_SCHEMAS } from '../constants/limits';
import { createCsvExport, createJsonExport } from './exportFile';
import { createAccount } from './tests/fixtures';

function createExportAccount(deliveryFields) {
  return { ...createAccount([deliveryFields]), ledgerEntries: [createLedgerEntry()] };
}

function parseCsvExport(account) {
  return Papa.parse(createCsvExport(account).content, { header: true, skipEmptyLines: true });
}

describe('createJsonExport', () => {
  it('names the file by the local date', () => {
    expect(createJsonExport(createAccount([], { now: '03-01T00:10' }))).toMatchObject({
      name: 'tideover-2027-03-01.json',
      mimeType: 'application/json',
    });
  });

  it('holds every row under a format version', () => {
    const account = createExportAccount();
    expect(JSON.parse(createJsonExport(account).content)).toEqual({
      formatVersion: 1,
      exportedAt: toInstant('2027-03-01T12:00'),
      user: account.user,
      deliveries: account.deliveries,
      readings: account.readings,
      ledgerEntries: account.ledgerEntries,
    });
  });

  it('fits the API schema also for a row that has not synced', () => {
    const account = createExportAccount({ userId: undefined, category: undefined });
    const content = JSON.parse(createJsonExport(account).content);
    expect(z.fromJSONSchema(API_SCHEMAS.ExportFile).safeParse(content).error).toBeUndefined();
  });

  it('omits a reading whose delivery is unknown', () => {
    const account = { ...createAccount([]), readings: [createReading()] };
    expect(JSON.parse(createJsonExport(account).content).readings).toEqual([]);
  });
});

describe('createCsvExport', () => {
  it('is a CSV file that starts with a byte order mark and the header', () => {
    expect(createCsvExport(createAccount([]))).toEqual({
      name: 'tideover-2027-03-01.csv',
      mimeType: 'text/csv',
      content: expect.stringMatching(/^\uFEFFrecordType,name,id,/),
    });
  });

  it('holds deliveries, readings and ledger entries in one rectangular table', () => {
    expect(parseCsvExport(createExportAccount())).toMatchObject({
      errors: [],
      data: [
        { recordType: 'delivery', name: 'Coffee', packageQty: '30', nextArrivalDate: '2027-03-11' },
        { recordType: 'reading', name: 'Coffee', remaining: '30', unitLabel: 'pods' },
        { recordType: 'ledgerEntry', name: 'Coffee', kind: 'skip', valueSaved: '25' },
      ],
    });
  });

  it('writes one line for each record of a long history', () => {
    const account = createExportAccount();
    const readings = Array(450).fill(account.readings[0]);
    const { content } = createCsvExport({ ...account, readings });
    expect(content.split('\r\n')).toHaveLength(453);
  });

  it('does not label a reading with a unit that was chosen after it', () => {
    const account = createExportAccount({ unitChangedAt: toInstant('2027-03-02T08:00') });
    expect(parseCsvExport(account).data[1].unitLabel).toBe('old units');
  });

  it.each(['Café, "dark"', 'two\nlines', '猫粮 🐈'])('keeps the name %j in one cell', (name) => {
    expect(parseCsvExport(createExportAccount({ name })).data[0].name).toBe(name);
  });

  it.each(['=1+1', '+1', '-1', '@A1', '=1+1\n2'])('keeps the name %j as text', (name) => {
    expect(parseCsvExport(createExportAccount({ name })).data[0].name).toBe(`'${name}`);
  });
});
