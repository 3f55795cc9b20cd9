import { UserInputError } from '../utils/errors';
import { EXPORT_FORMAT_VERSION } from './exportFile';
import { validateRow } from './rowSchemas';

const MAX_IMPORT_MEGABYTES = 20;
const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

const NOT_AN_EXPORT_MESSAGE =
  'This file is not a Tideover export. Choose a file that Tideover exported as JSON.';

const ROW_LABELS = { deliveries: 'delivery', readings: 'reading', ledgerEntries: 'ledger entry' };

export function assertImportSize(byteCount) {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new UserInputError(
      `This file is larger than ${MAX_IMPORT_MEGABYTES} MB, the most that Tideover can import.`,
    );
  }
}

function createContentError(cause) {
  return new UserInputError(`This export cannot be imported: ${cause}.`);
}

function parseJson(text) {
  try {
    // trim also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    if (text.includes('"formatVersion"')) throw createContentError('it is damaged or incomplete');
    throw new UserInputError(NOT_AN_EXPORT_MESSAGE);
  }
}

function parseRow(table, input, label) {
  const { row, invalidField } = validateRow(table, input);
  if (!row) throw createContentError(`"${invalidField}" is missing or not valid in ${label}`);
  return row;
}

function parseTable(content, table) {
  if (!Array.isArray(content[table])) throw createContentError(`the list "${table}" is missing`);
  return content[table].map((input, index) =>
    parseRow(table, input, `${ROW_LABELS[table]} ${index + 1}`),
  );
}

function assertValidReferences({ deliveries, readings }) {
  const deliveryIds = new Set(deliveries.map(({ id }) => id));
  if (deliveryIds.size < deliveries.length) {
    throw createContentError('two deliveries have the same "id"');
  }
  const orphanIndex = readings.findIndex(({ deliveryId }) => !deliveryIds.has(deliveryId));
  if (orphanIndex >= 0) {
    throw createContentError(`the delivery of reading ${orphanIndex + 1} is missing`);
  }
}

/** Validates a whole JSON export. Of its `user`, only the settings are read. */
export function parseExportFile(text) {
  // A file has at least as many bytes as its text has UTF-16 code units.
  assertImportSize(text.length);
  const content = parseJson(text);
  if (!Number.isInteger(content?.formatVersion) || content.formatVersion < 1) {
    throw new UserInputError(NOT_AN_EXPORT_MESSAGE);
  }
  if (content.formatVersion > EXPORT_FORMAT_VERSION) {
    throw new UserInputError(
      'This file is from a newer version of Tideover. Update the app, then import it again.',
    );
  }
  const exportFile = {
    user: parseRow('users', content.user, 'the settings'),
    deliveries: parseTable(content, 'deliveries'),
    readings: parseTable(content, 'readings'),
    ledgerEntries: parseTable(content, 'ledgerEntries'),
  };
  assertValidReferences(exportFile);
  return exportFile;
}
