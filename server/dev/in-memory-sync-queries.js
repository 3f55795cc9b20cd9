import { ROW_TABLES } from '../schemas/sync.js';

/** For each table, a Map from row id to that row's latest change. A delete is its tombstone. */
export function createChangeTables() {
  return Object.fromEntries(ROW_TABLES.map((table) => [table, new Map()]));
}

function sortByInstant(rows, field) {
  return rows.sort((first, second) =>
    first[field] + first.id < second[field] + second.id ? -1 : 1,
  );
}

/** Implements repositories/sync-queries.js on a Map from user id to `{ user, changeTables }`. */
export function createInMemorySyncQueries(accounts) {
  function getChanges(userId, table) {
    return accounts.get(userId)?.changeTables[table] ?? new Map();
  }

  function listRows(userId, table) {
    return [...getChanges(userId, table).values()]
      .filter(({ op }) => op === 'upsert')
      .map(({ payload }) => payload);
  }

  function writeChanges(userId, table, op, payloads, baseVersion) {
    payloads.forEach((payload, index) => {
      const version = baseVersion + index + 1;
      getChanges(userId, table).set(payload.id, { version, op, table, payload });
    });
  }

  return {
    async findRows(userId, table, ids) {
      const changes = getChanges(userId, table);
      const filterIds = (op) => ids.filter((id) => changes.get(id)?.op === op);
      return {
        rowsById: new Map(filterIds('upsert').map((id) => [id, changes.get(id).payload])),
        deletedIds: new Set(filterIds('delete')),
      };
    },

    async countRows(userId, table) {
      return listRows(userId, table).length;
    },

    async countReadings(userId, deliveryIds) {
      const readings = listRows(userId, 'readings');
      const countFor = (id) => readings.filter(({ deliveryId }) => deliveryId === id).length;
      return new Map(deliveryIds.map((id) => [id, countFor(id)]));
    },

    async listOldestRows(userId, table, limit) {
      return sortByInstant(listRows(userId, table), 'createdAt').slice(0, limit);
    },

    async listReadings(userId, deliveryId) {
      const readings = listRows(userId, 'readings').filter((row) => row.deliveryId === deliveryId);
      return sortByInstant(readings, 'takenAt');
    },

    async upsertRows(userId, table, rows, { baseVersion }) {
      writeChanges(userId, table, 'upsert', rows, baseVersion);
    },

    async deleteRows(userId, table, ids, baseVersion) {
      const payloads = ids.map((id) => ({ id }));
      writeChanges(userId, table, 'delete', payloads, baseVersion);
      if (table !== 'deliveries') return;
      for (const reading of listRows(userId, 'readings')) {
        if (ids.includes(reading.deliveryId)) getChanges(userId, 'readings').delete(reading.id);
      }
    },

    async listChanges(userId, sinceVersion, limit) {
      const user = accounts.get(userId)?.user;
      if (!user) return [];
      return ROW_TABLES.flatMap((table) => [...getChanges(userId, table).values()])
        .concat({ version: user.version, op: 'upsert', table: 'users', payload: user })
        .filter(({ version }) => version > sinceVersion)
        .sort((first, second) => first.version - second.version)
        .slice(0, limit)
        .map(({ payload, ...change }) => ({ ...change, payloadJson: JSON.stringify(payload) }));
    },
  };
}
