import { z } from 'zod';
import { operationSchema } from '../../schemas/sync.js';
import { describeFirstIssue } from '../../utils/validation.js';
import { getActiveEntitlement, requireUser, toPublicUser } from '../users.js';
import { formatCursor, parseCursor } from './cursor.js';
import { createRejection } from './outcomes.js';
import { applyRowOperations } from './row-operations.js';
import { applyUserOperations } from './user-operations.js';

const DEFAULT_PULL_PAGE_SIZE = 1000;

const compiledOperationSchema = z.compile(operationSchema, { strict: true });

export function createSyncService({ repository, clock, pullPageSize = DEFAULT_PULL_PAGE_SIZE }) {
  /** Returns a Map from each of the valid `operations` to its outcome. */
  function applyBatch(userId, operations) {
    return repository.runInTransaction(async (transaction) => {
      // The lock makes a user's versions commit in order, and the limits hold across devices.
      const user = requireUser(await transaction.lockUser(userId));
      const now = clock.now();
      const batch = {
        transaction,
        user,
        now,
        isFreeTier: getActiveEntitlement(user, now) === 'free',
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
    const parseResults = inputs.map((input) => compiledOperationSchema.safeParse(input));
    const operations = parseResults.filter(({ success }) => success).map(({ data }) => data);
    const outcomes = await applyBatch(userId, operations);

    return parseResults.map(({ data: operation, error }, index) => {
      if (operation) return { id: operation.id, ...outcomes.get(operation) };
      const id = inputs[index]?.id;
      const rejection = createRejection('validation_failed', describeFirstIssue(error));
      return { id: typeof id === 'string' ? id : null, ...rejection };
    });
  }

  // Rows stay JSON text from the repository to the response, which saves parsing each of them.
  function serializeChange({ op, table, payloadJson }) {
    const publicJson =
      table === 'users'
        ? JSON.stringify(toPublicUser(JSON.parse(payloadJson), clock.now()))
        : payloadJson;
    return `{"op":"${op}","table":"${table}","payload":${publicJson}}`;
  }

  /** Returns the JSON text of the API's `PullResult`. */
  async function pullChanges(session, since) {
    const sinceVersion = parseCursor(since, session);
    const changes =
      sinceVersion === session.syncVersion
        ? []
        : await repository.listChanges(session.userId, sinceVersion, pullPageSize + 1);

    const page = changes.slice(0, pullPageSize);
    const changesJson = page.map(serializeChange).join(',');
    const cursor = formatCursor(session.syncEpoch, page.at(-1)?.version ?? sinceVersion);
    const hasMore = changes.length > pullPageSize;
    return `{"changes":[${changesJson}],"cursor":"${cursor}","hasMore":${hasMore}}`;
  }

  return { pushOperations, pullChanges };
}
