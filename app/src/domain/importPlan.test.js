import { createLedgerEntry, createPaidUser, createUser, toInstant } from '../../tests/factories';
import { groupByKey } from './collections';
import { createJsonExport } from './exportFile';
import { parseExportFile } from './importFile';
import { planImport } from './importPlan';
import { applyChanges, createAccount } from './tests/fixtures';

const SHARED_INSTANT = toInstant('2027-02-01T08:00');
const SECOND_CYCLE = {
  restockAt: toInstant('2027-03-11T08:00'),
  nextProcessDate: '2027-04-07',
  nextArrivalDate: '2027-04-10',
};

function exportAccount(account) {
  return parseExportFile(createJsonExport(account).content);
}

function planTransfer(source, target = createAccount([])) {
  return planImport({ ...target, exportFile: exportAccount(source) });
}

/** Returns `target` after importing the export of `source`. */
function importAccount(source, target = createAccount([])) {
  const { changes } = planTransfer(source, target);
  const readings = applyChanges(target.readings, changes, 'readings');
  return {
    ...target,
    user: { ...target.user, ...changes.find(({ table }) => table === 'users')?.payload },
    deliveries: applyChanges(target.deliveries, changes, 'deliveries'),
    readings,
    readingsByDeliveryId: Object.fromEntries(groupByKey(readings, (row) => row.deliveryId)),
    ledgerEntries: applyChanges(target.ledgerEntries, changes, 'ledgerEntries'),
  };
}

function createSource() {
  const account = createAccount(
    [{ levels: { '03-01': 30, '03-03': 26 } }, { name: 'Tea', intervalMonths: 1, anchorDay: 8 }],
    { user: createUser({ bufferDays: 5 }) },
  );
  const ledgerEntries = [createLedgerEntry({ deliveryId: account.deliveries[0].id })];
  return { ...account, ledgerEntries };
}

function listRows({ deliveries, readings, ledgerEntries }) {
  return [...deliveries, ...readings, ...ledgerEntries];
}

/** Returns the rows without ids, each with the name of the delivery that it refers to. */
function listContent(account) {
  return listRows(account).map(({ id, userId, updatedAt, deliveryId, ...fields }) => ({
    ...fields,
    parentName: account.deliveries.find((delivery) => delivery.id === deliveryId)?.name,
  }));
}

describe('an import into an empty account', () => {
  it('restores the deliveries, readings and ledger', () => {
    const source = createSource();
    expect(listContent(importAccount(source))).toEqual(listContent(source));
  });

  it('restores the settings and nothing else of the user', () => {
    const settings = { bufferDays: 5, defaultLeadDays: 0, digestEnabled: true };
    const { changes } = planTransfer(createAccount([], { user: createPaidUser(settings) }));
    expect(changes).toEqual([{ op: 'upsert', table: 'users', payload: settings }]);
  });

  it('gives every row a new id', () => {
    const source = createSource();
    const rows = [...listRows(source), ...listRows(importAccount(source))];
    expect(new Set(rows.map(({ id }) => id)).size).toBe(12);
  });

  it('counts what it will add', () => {
    expect(planTransfer(createSource())).toMatchObject({
      deliveryCount: 2,
      readingCount: 3,
      ledgerEntryCount: 1,
      skippedCount: 0,
      changesSettings: true,
      exceededLimit: null,
    });
  });

  it('restores a ledger entry of a deleted delivery', () => {
    const source = { ...createAccount([]), ledgerEntries: [createLedgerEntry()] };
    expect(importAccount(source).ledgerEntries).toMatchObject([{ deliveryName: 'Coffee' }]);
  });
});

describe('rows that the account already has', () => {
  it('adds nothing when the same file is imported twice', () => {
    const source = createSource();
    expect(planTransfer(source, importAccount(source))).toMatchObject({
      changes: [],
      skippedCount: 6,
      changesSettings: false,
    });
  });

  it('adds only the missing reading to a renamed delivery with a corrected reading', () => {
    const source = createAccount([{ levels: { '03-01': 30, '03-03': 26 } }]);
    const target = createAccount([{ name: 'Espresso', levels: { '03-01': 29 } }]);
    expect(listContent(importAccount(source, target))).toMatchObject([
      { name: 'Espresso' },
      { parentName: 'Espresso', remaining: 29 },
      { parentName: 'Espresso', remaining: 26 },
    ]);
  });

  it('takes the schedule of a later cycle, and keeps the name and price', () => {
    const source = createAccount([{ ...SECOND_CYCLE, levels: { '03-01': 30, '03-11': 50 } }]);
    const target = createAccount([{ name: 'Espresso', pricePerBox: 27 }]);
    expect(importAccount(source, target).deliveries).toMatchObject([
      { ...SECOND_CYCLE, name: 'Espresso', pricePerBox: 27 },
    ]);
  });

  it.each([
    ['a later cycle', SECOND_CYCLE],
    ['a first cycle that was extended backwards', { restockAt: toInstant('2026-12-20T08:00') }],
  ])('does not change a delivery that is in %s', (_description, fields) => {
    const source = createAccount([{ restockAt: toInstant('2027-01-01T08:00') }]);
    expect(planTransfer(source, createAccount([fields])).changes).toEqual([]);
  });

  it('tells apart deliveries that share a createdAt', () => {
    const [coffee, tea] = ['Coffee', 'Tea'].map((name) => ({ name, createdAt: SHARED_INSTANT }));
    const { deliveries } = importAccount(createAccount([coffee, tea]), createAccount([tea]));
    expect(deliveries.map(({ name }) => name)).toEqual(['Tea', 'Coffee']);
  });

  it('tells apart readings that share a takenAt', () => {
    const source = createAccount([{ levels: { '03-01T08:00': 30, '03-01T08:00:00': 28 } }]);
    const { readings } = importAccount(source, createAccount([{ levels: { '03-01T08:00': 28 } }]));
    expect(readings.map(({ remaining }) => remaining)).toEqual([28, 30]);
  });
});

describe('limits', () => {
  const paidAccount = createAccount([{ createdAt: SHARED_INSTANT }], { user: createPaidUser() });
  const freeAccount = { ...paidAccount, user: createUser() };

  it('fills the free tier up to three deliveries', () => {
    expect(planTransfer(createAccount([{}, {}]), freeAccount).exceededLimit).toBeNull();
  });

  it('adds nothing when the free limit would be exceeded', () => {
    expect(planTransfer(createAccount([{}, {}, {}]), freeAccount)).toMatchObject({
      exceededLimit: 'freeDeliveryCount',
      deliveryCount: 3,
      changes: [],
    });
  });

  it('does not apply the free limit on the paid tier', () => {
    expect(planTransfer(createAccount([{}, {}, {}]), paidAccount).exceededLimit).toBeNull();
  });

  it('adds no reading to a read-only delivery', () => {
    const source = createAccount([{}, {}, {}, { levels: { '03-02': 29 } }]);
    const target = createAccount([{}, {}, {}, {}]);
    expect(planTransfer(source, target).exceededLimit).toBe('freeDeliveryCount');
  });

  it('adds no ledger entry to a read-only delivery', () => {
    const target = createAccount([{}, {}, {}, {}]);
    const ledgerEntries = [createLedgerEntry({ deliveryId: target.deliveries[3].id })];
    const { exceededLimit } = planTransfer({ ...target, ledgerEntries }, target);
    expect(exceededLimit).toBe('freeDeliveryCount');
  });

  it.each([
    ['deliveries', 999, null],
    ['deliveries', 1000, 'deliveryCount'],
    ['readings', 5000, null],
    ['readings', 5001, 'readingsPerDelivery'],
    ['ledgerEntries', 20_000, null],
    ['ledgerEntries', 20_001, 'ledgerEntryCount'],
  ])('with %s of %i rows exceeds %s', (table, rowCount, expected) => {
    const exportFile = exportAccount(createSource());
    exportFile[table] = Array(rowCount).fill(exportFile[table][0]);
    expect(planImport({ ...paidAccount, exportFile }).exceededLimit).toBe(expected);
  });
});

describe('a delivery whose unit changed on one side', () => {
  const changedAt = toInstant('2027-03-03T08:00');
  const accountInGrams = createAccount([
    {
      unitLabel: 'g',
      unitChangedAt: changedAt,
      restockAt: changedAt,
      levels: { '03-01': 30, '03-03': 280 },
    },
  ]);
  const accountInPods = createAccount([{ levels: { '03-01': 30, '03-06': 25 } }]);

  it('takes the unit of a file that continues its history', () => {
    const { deliveries } = importAccount(accountInGrams, createAccount([{}]));
    expect(deliveries).toMatchObject([{ unitLabel: 'g', unitChangedAt: changedAt }]);
  });

  it.each([
    ['the file', accountInPods, accountInGrams, 'Coffee is in g here and in pods in this backup'],
    [
      'the account',
      accountInGrams,
      accountInPods,
      'Coffee is in pods here and in g in this backup',
    ],
  ])('is refused when %s has later readings in the old unit', (_side, source, target, expected) => {
    expect(() => planTransfer(source, target)).toThrow(expected);
  });
});
