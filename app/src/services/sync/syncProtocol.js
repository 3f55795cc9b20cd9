import { completeRound, requeuePulledRows } from '../../store/outbox';
import { takeBatch } from './batch';

/** The exchange with the server for one session. Never call `runSync` twice at once. */
export function createSyncProtocol({ device, store, persistence, receipts, session }) {
  // Pages collect here, so that the store only receives complete pulls and a failed one resumes.
  let partialPull = null;

  async function pushBatch() {
    const batch = takeBatch(store.getState().outbox);
    if (batch.length === 0) return [];
    // Without this, a crash could leave the server with the first batch of an unsaved import.
    await persistence.flush();
    const { results } = await session.api.pushOperations(batch);
    const answeredIds = new Set(results.map((result) => result.id));
    if (!batch.every((operation) => answeredIds.has(operation.id))) {
      throw new Error(`results does not cover all ${batch.length} operations of the batch.`);
    }
    return results;
  }

  async function pullToEnd() {
    partialPull ??= { changes: [], cursor: store.getState().cursor };
    const pull = partialPull;
    let page;
    do {
      page = await session.api.pullChanges(pull.cursor);
      pull.changes.push(...page.changes);
      pull.cursor = page.cursor;
      if (store.getState().isFirstSyncPending) {
        session.updateState({ pulledRowCount: pull.changes.length });
      }
    } while (page.hasMore);
    partialPull = null;
    return pull;
  }

  async function drainOutbox() {
    do {
      await receipts.sendNewReceipt(session);
      const results = await pushBatch();
      // The operations stay in the outbox until the pull has brought their rows back.
      const { changes, cursor } = await pullToEnd();
      session.updateState((state) => completeRound(state, { results, changes, cursor }));
    } while (session.isActive() && store.getState().outbox.length > 0);
  }

  async function runSync() {
    try {
      await drainOutbox();
    } catch (error) {
      if (error.code !== 'cursor_invalid') throw error;
      // The database was restored, and may lack anything that this device has sent or pulled.
      partialPull = null;
      receipts.markUnsent(session);
      const context = { now: device.clock.now(), createId: device.createId };
      session.updateState((state) => requeuePulledRows(state, context));
      await drainOutbox();
    }
  }

  return { session, runSync };
}
