import { operationSchema } from '../../schemas/sync.js';
import { describeFirstIssue } from '../../utils/validation.js';
import { getActiveEntitlement, requireUser, toPublicUser } from '../users.js';
import { formatCursor, parseCursor } from './cursor.js';
import { createRejection } from './outcomes.js';
import { applyRowOperations } from './row-operations.js';
import { applyUserOperations } from './user-operations.js';

const DEFAULT_PULL_PAGE_SIZE = 1000;

export function createSyncService({ repository, clock, pullPageSize = DEFAULT_PULL_PAGE_SIZE }) {
  /** Returns a Map from each of the valid `operations` to its outcome. */
  function applyBatch(userId, operations) {
    return repository.runInTransaction(async (transaction) => {
      // The lock makes a user's versions commit in order, and the limits hold across devices.
      const user = requireUser(await transaction.lockUser(userId));
      const batch = {
        transaction,
        user,
        isFreeTier: getActiveEntitlement(user, clock.now()) === 'free',
        deletedRows: {},
        outcomes: new Map(),
      };
      applyUserOperations(batch, operations);
      await applyRowOperations(batch, operations);
      if (batch.user !== user) await transaction.updateUser(batch.user);
      return batch.outcomes;
    });
  }

  /** Takes unvalidated operations, and returns one result for each, in the same order. */
  async function pushOperations(userId, inputs) {
    const parseResults = inputs.map((input) => operationSchema.safeParse(input));
    const operations = parseResults.filter(({ success }) => success).map(({ data }) => data);
    const outcomes = await applyBatch(userId, operations);

    return parseResults.map(({ data: operation, error }, index) => {
      if (operation) return { id: operation.id, ...outcomes.get(operation) };
      const id = inputs[index]?.id;
      const rejection = createRejection('validation_failed', describeFirstIssue(error));
      return { id: typeof id === 'string' ? id : null, ...rejection };
    });
  }

  function toPublicChange({ op, table, payload }) {
    return { op, table, payload: table === 'users' ? toPublicUser(payload, clock.now()) : payload };
  }

  async function pullChanges(session, cursor) {
    const sinceVersion = parseCursor(cursor, session);
    if (sinceVersion === session.syncVersion) return { changes: [], cursor, hasMore: false };

    const changes = await repository.listChanges(session.userId, sinceVersion, pullPageSize + 1);
    const page = changes.slice(0, pullPageSize);
    return {
      changes: page.map(toPublicChange),
      cursor: formatCursor(session.syncEpoch, page.at(-1)?.version ?? sinceVersion),
      hasMore: changes.length > pullPageSize,
    };
  }

  return { pushOperations, pullChanges };
}
