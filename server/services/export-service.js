import { EXPORT_FORMAT_VERSION } from '../schemas/rows.js';
import { requireUser, toPublicUser } from './users.js';

export function createExportService({ repository, clock }) {
  // An account at its limits has five million readings, so they are read one delivery at a time.
  async function* serializeExportFile(file) {
    yield `${JSON.stringify(file).slice(0, -1)},"readings":[`;
    let separator = '';
    for (const delivery of file.deliveries) {
      const readings = await repository.listReadings(file.user.id, delivery.id);
      if (readings.length === 0) continue;
      yield separator + JSON.stringify(readings).slice(1, -1);
      separator = ',';
    }
    yield ']}';
  }

  /** Returns the JSON text of the API's `ExportFile`, as an async iterable of chunks. */
  async function exportAccount(userId) {
    const now = clock.now();
    return serializeExportFile({
      formatVersion: EXPORT_FORMAT_VERSION,
      exportedAt: now.toISOString(),
      user: toPublicUser(requireUser(await repository.findUser(userId)), now),
      deliveries: await repository.listOldestRows(userId, 'deliveries'),
      ledgerEntries: await repository.listOldestRows(userId, 'ledgerEntries'),
    });
  }

  return { exportAccount };
}
