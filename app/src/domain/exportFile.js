import Papa from 'papaparse';
import { API_SCHEMAS } from '../constants/limits';
import { toCalendarDate } from './calendar';
import { pickFields } from './collections';
import { getReadingUnit } from './unit';

export const EXPORT_FORMAT_VERSION = API_SCHEMAS.ExportFile.properties.formatVersion.const;

const USER_FIELDS = Object.keys(API_SCHEMAS.User.properties);
const DELIVERY_FIELDS = Object.keys(API_SCHEMAS.Delivery.properties);
const READING_FIELDS = Object.keys(API_SCHEMAS.Reading.properties);
const LEDGER_ENTRY_FIELDS = Object.keys(API_SCHEMAS.LedgerEntry.properties);

const CSV_COLUMNS = [
  ...new Set(['recordType', 'name', ...DELIVERY_FIELDS, ...READING_FIELDS, ...LEDGER_ENTRY_FIELDS]),
].filter((column) => column !== 'userId' && column !== 'deliveryName');

// papaparse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const CSV_CHUNK_SIZE = 200;

function getFileName(now, extension) {
  return `tideover-${toCalendarDate(now)}.${extension}`;
}

/** Omits the readings whose delivery a sync has yet to bring. */
function mapReadings({ deliveries, readings }, toRecord) {
  const deliveriesById = new Map(deliveries.map((delivery) => [delivery.id, delivery]));
  return readings
    .filter(({ deliveryId }) => deliveriesById.has(deliveryId))
    .map((reading) => toRecord(reading, deliveriesById.get(reading.deliveryId)));
}

/** The content has the shape of the API's ExportFile schema. */
export function createJsonExport({ user, deliveries, readings, ledgerEntries, now }) {
  // A row that has not synced yet has no userId.
  const toOwnedRow = (row, fieldNames) => ({ ...pickFields(row, fieldNames), userId: user.id });
  const content = JSON.stringify({
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: now.toISOString(),
    user: pickFields(user, USER_FIELDS),
    deliveries: deliveries.map((delivery) => toOwnedRow(delivery, DELIVERY_FIELDS)),
    readings: mapReadings({ deliveries, readings }, (row) => pickFields(row, READING_FIELDS)),
    ledgerEntries: ledgerEntries.map((entry) => toOwnedRow(entry, LEDGER_ENTRY_FIELDS)),
  });
  return { name: getFileName(now, 'json'), mimeType: 'application/json', content };
}

function serializeCsv(records) {
  const options = { columns: CSV_COLUMNS, header: false, escapeFormulae: FORMULA_PATTERN };
  let text = Papa.unparse([CSV_COLUMNS]);
  for (let index = 0; index < records.length; index += CSV_CHUNK_SIZE) {
    const lines = Papa.unparse(records.slice(index, index + CSV_CHUNK_SIZE), options);
    // papaparse concatenates cell by cell. Unlike `+`, `join` copies, which frees the fragments.
    text += ['', lines].join('\r\n');
  }
  return text;
}

/** The content is one table, with a byte order mark so that spreadsheets read it as UTF-8. */
export function createCsvExport({ deliveries, readings, ledgerEntries, now }) {
  const records = [
    ...deliveries.map((delivery) => ({ recordType: 'delivery', ...delivery })),
    ...mapReadings({ deliveries, readings }, (reading, delivery) => ({
      recordType: 'reading',
      name: delivery.name,
      unitLabel: getReadingUnit(delivery, reading),
      ...reading,
    })),
    ...ledgerEntries.map((entry) => ({
      recordType: 'ledgerEntry',
      name: entry.deliveryName,
      ...entry,
    })),
  ];
  return {
    name: getFileName(now, 'csv'),
    mimeType: 'text/csv',
    content: Papa.BYTE_ORDER_MARK + serializeCsv(records),
  };
}
