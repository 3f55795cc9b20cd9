import { createDelivery } from '../../tests/factories';
import {
  createDeliveries,
  createExportText,
  createReadings,
} from '../../tests/support/accountFixtures';
import {
  createTestServices,
  runDueWork,
  startTestServices,
} from '../../tests/support/testServices';
import { selectDeliveryCount, selectPendingChangeCount } from '../store/selectors';

describe('shareExport', () => {
  it('includes unsynced changes while offline', async () => {
    const app = await startTestServices();
    app.api.setOffline(true);
    app.actions.recordSkip(createDelivery().id, { newArrivalDate: '2027-04-10' });

    await app.dataTransfer.shareExport('json');

    expect(JSON.parse(app.device.files.sharedFiles[0].content)).toMatchObject({
      deliveries: [{ nextArrivalDate: '2027-04-10' }],
      readings: [{ remaining: 30 }],
      ledgerEntries: [{ kind: 'skip', valueSaved: 25 }],
    });
  });

  it('shares a CSV file', async () => {
    const app = await startTestServices();

    await app.dataTransfer.shareExport('csv');

    expect(app.device.files.sharedFiles).toMatchObject([
      { mimeType: 'text/csv', content: expect.stringContaining('Coffee') },
    ]);
  });

  it('refuses before the first sync has completed', async () => {
    const app = createTestServices();
    app.api.setOffline(true);
    await app.startAndSettle();

    await expect(app.dataTransfer.shareExport('json')).rejects.toThrow('still loading');
  });
});

describe('import', () => {
  async function pickExport(rows) {
    const app = await startTestServices({ deliveries: [], readings: [] });
    app.device.files.setPickedText(createExportText(rows));
    return { app, plan: await app.dataTransfer.pickImport() };
  }

  it('returns null when the user cancels the picker', async () => {
    const app = await startTestServices();

    expect(await app.dataTransfer.pickImport()).toBeNull();
  });

  it('refuses a file over 20 MB without reading it', async () => {
    const app = await startTestServices();
    const file = { size: 21 * 1024 * 1024, readText: jest.fn() };
    jest.spyOn(app.device.files, 'pickFile').mockResolvedValue(file);

    await expect(app.dataTransfer.pickImport()).rejects.toThrow('20 MB');
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('previews without adding anything', async () => {
    const { app, plan } = await pickExport();

    expect(plan).toMatchObject({ deliveryCount: 1, readingCount: 1 });
    expect(app.select(selectDeliveryCount)).toBe(0);
  });

  it('sends 1,201 changes in three batches', async () => {
    const { app, plan } = await pickExport({ readings: createReadings(1200) });

    await app.dataTransfer.applyImport(plan);
    await runDueWork();

    const pushes = app.api.listRequests('POST /sync');
    expect(pushes.map(({ input }) => input.operations.length)).toEqual([500, 500, 201]);
  });

  it('queues nothing more when a plan is applied twice', async () => {
    const { app, plan } = await pickExport();

    await app.dataTransfer.applyImport(plan);
    await app.dataTransfer.applyImport(plan);

    expect(app.select(selectPendingChangeCount)).toBe(2);
  });

  it('skips a delivery that a sync brought during the preview', async () => {
    const { app, plan } = await pickExport();
    app.api.writeChange({ table: 'deliveries', payload: createDelivery() });
    await app.sync.syncNow();

    await app.dataTransfer.applyImport(plan);

    expect(app.select(selectDeliveryCount)).toBe(1);
  });

  it('adds nothing when the file exceeds the free limit', async () => {
    const { app, plan } = await pickExport({ deliveries: createDeliveries(4), readings: [] });

    await expect(app.dataTransfer.applyImport(plan)).rejects.toThrow('more than your account');
    expect(app.select(selectDeliveryCount)).toBe(0);
  });

  it('adds nothing when the app dies between two outbox chunks', async () => {
    const { app, plan } = await pickExport({ readings: createReadings(1200) });
    const { multiSet } = app.device.storage;
    jest.spyOn(app.device.storage, 'multiSet').mockImplementationOnce(async (entries) => {
      await multiSet(entries.slice(0, 1));
      return new Promise(() => {});
    });
    app.dataTransfer.applyImport(plan);
    await runDueWork();

    const relaunchedApp = await app.relaunch().startAndSettle();

    expect(relaunchedApp.select(selectDeliveryCount)).toBe(0);
    expect(app.api.listRows('readings')).toEqual([]);
  });
});
