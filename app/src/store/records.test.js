import {
  createDelivery,
  createLedgerEntry,
  createReading,
  createUser,
  toInstant,
} from '../../tests/factories';
import { applyChanges, createEmptyRecords, getReadings, listRowsByTable } from './records';

const delivery = createDelivery();
const reading = createReading();

const createUpsert = (table, payload) => ({ op: 'upsert', table, payload });
const createDelete = (table, { id }) => ({ op: 'delete', table, payload: { id } });
const createRecords = (...changes) => applyChanges(createEmptyRecords(createUser()), changes);

describe('applyChanges', () => {
  it('replaces a row with a version whose updatedAt is earlier', () => {
    const olderVersion = { ...delivery, name: 'Tea', updatedAt: toInstant('2020-01-01T08:00') };

    const records = applyChanges(createRecords(createUpsert('deliveries', delivery)), [
      createUpsert('deliveries', olderVersion),
    ]);

    expect(records.deliveries).toEqual([olderVersion]);
  });

  it('orders readings by takenAt', () => {
    const records = createRecords(
      createUpsert(
        'readings',
        createReading({ remaining: 5, takenAt: toInstant('2027-03-09T08:00') }),
      ),
      createUpsert(
        'readings',
        createReading({ remaining: 9, takenAt: toInstant('2027-03-02T08:00') }),
      ),
    );

    expect(getReadings(records, delivery.id).map(({ remaining }) => remaining)).toEqual([9, 5]);
  });

  it('keeps a reading that arrives before its delivery', () => {
    const records = applyChanges(createRecords(createUpsert('readings', reading)), [
      createUpsert('deliveries', delivery),
    ]);

    expect(listRowsByTable(records).readings).toEqual([reading]);
  });

  it('deletes the readings of a deleted delivery and keeps its ledger entries', () => {
    const entry = createLedgerEntry();

    const records = createRecords(
      createUpsert('deliveries', delivery),
      createUpsert('readings', reading),
      createUpsert('ledgerEntries', entry),
      createDelete('deliveries', delivery),
    );

    expect(records).toMatchObject({ deliveries: [], ledgerEntries: [entry] });
    expect(records.readingsByDeliveryId).toEqual({});
  });

  it('deletes a stored reading by its id alone', () => {
    const records = applyChanges(createRecords(createUpsert('readings', reading)), [
      createDelete('readings', reading),
    ]);

    expect(getReadings(records, delivery.id)).toEqual([]);
  });

  it('deletes a reading that an earlier change in the same list adds', () => {
    const records = createRecords(
      createUpsert('readings', reading),
      createDelete('readings', reading),
    );

    expect(getReadings(records, delivery.id)).toEqual([]);
  });

  it('ignores the delete of an unknown reading', () => {
    expect(createRecords(createDelete('readings', reading)).readingsByDeliveryId).toEqual({});
  });

  it('counts the quiet check of one date once', () => {
    const check = createUpsert('quietChecks', { date: '2027-03-01', isQuiet: true });

    expect(createRecords(check, check).user.quietDaysCount).toBe(1);
  });
});

describe('listRowsByTable', () => {
  it('omits a reading whose delivery is missing', () => {
    expect(listRowsByTable(createRecords(createUpsert('readings', reading))).readings).toEqual([]);
  });
});
