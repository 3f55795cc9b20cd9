import { createCsvExport, createJsonExport } from '../domain/exportFile';
import { assertImportSize, parseExportFile } from '../domain/importFile';
import { planImport } from '../domain/importPlan';
import { commitChanges } from '../store/commitChanges';
import { listRowsByTable } from '../store/records';
import { UserInputError } from '../utils/errors';

const EXPORT_CREATORS = { csv: createCsvExport, json: createJsonExport };

export function createDataTransferService({ device, store, sync }) {
  const { files, clock, createId } = device;

  /** Before the first pull, an export would be incomplete and an import would add duplicates. */
  function getCompleteRecords() {
    const { sessionStatus, isFirstSyncPending, records } = store.getState();
    if (sessionStatus !== 'signedIn' || isFirstSyncPending) {
      throw new UserInputError(
        'Your deliveries are still loading. Connect to the internet, then try again.',
      );
    }
    return records;
  }

  function createPlan(exportFile) {
    const records = getCompleteRecords();
    const plan = planImport({ ...records, exportFile, now: clock.now(), createId });
    return { ...plan, exportFile, records };
  }

  return {
    /** `format` is 'csv' or 'json'. */
    async shareExport(format) {
      const records = getCompleteRecords();
      const rows = { user: records.user, ...listRowsByTable(records) };
      await files.shareFile(EXPORT_CREATORS[format]({ ...rows, now: clock.now() }));
    },

    /** Resolves with the plan to preview, or with null when the user cancels. */
    async pickImport() {
      const file = await files.pickFile();
      if (!file) return null;
      assertImportSize(file.size);
      const exportFile = parseExportFile(await file.readText());
      // Another device may have imported the same file.
      await sync.syncNow();
      return createPlan(exportFile);
    },

    /** Adds all of the plan's rows, or throws and adds none. */
    async applyImport(previewedPlan) {
      // A sync during the preview, or a second tap, may have added some of the rows.
      const isCurrent = previewedPlan.records === store.getState().records;
      const plan = isCurrent ? previewedPlan : createPlan(previewedPlan.exportFile);
      if (plan.exceededLimit) {
        throw new UserInputError('This file holds more than your account has room for.');
      }
      store.setState((state) => commitChanges(state, plan.changes, { now: clock.now(), createId }));
    },
  };
}
