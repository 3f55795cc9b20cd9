import { ROW_TABLES } from '../schemas/sync.js';
import { TABLES } from './tables.js';

function buildUpsertSelection(table, userColumn) {
  const { name, jsonExpression } = TABLES[table];
  return `(SELECT version, 'upsert' AS op, '${table}' AS "table",
                  ${jsonExpression}::text AS "payloadJson"
           FROM ${name} WHERE ${userColumn} = $1 AND version > $2 ORDER BY version LIMIT $3)`;
}

// One statement, so that every table is read from the same snapshot.
const LIST_CHANGES = `
  ${buildUpsertSelection('users', 'id')}
  UNION ALL
  ${ROW_TABLES.map((table) => buildUpsertSelection(table, 'user_id')).join(' UNION ALL ')}
  UNION ALL
  (SELECT version, 'delete', table_name, json_build_object('id', id)::text
   FROM tombstones WHERE user_id = $1 AND version > $2 ORDER BY version LIMIT $3)
  ORDER BY version LIMIT $3`;

/** `table` is always one of ROW_TABLES. */
export function createSyncQueries(connection) {
  async function queryPayloads(statement) {
    const { rows } = await connection.query(statement);
    return rows.map((row) => row.payload);
  }

  return {
    /** Returns the stored rows among `ids`, by id, and the ids that have a tombstone. */
    async findRows(userId, table, ids) {
      const { name, jsonExpression } = TABLES[table];
      const { rows } = await connection.query({
        name: `find_${name}`,
        // The lateral join makes one key lookup for each id. With `id = ANY($2)` the planner
        // assumes an average account, and compares every row of a large one with every id.
        text: `SELECT requested_id AS id, payload
               FROM unnest($2::uuid[]) AS requested_id, LATERAL (
                 SELECT ${jsonExpression} AS payload FROM ${name}
                 WHERE user_id = $1 AND id = requested_id
                 UNION ALL
                 SELECT NULL FROM tombstones
                 WHERE user_id = $1 AND id = requested_id AND table_name = $3
                 LIMIT 1
               ) AS stored`,
        values: [userId, ids, table],
      });
      const rowsById = new Map();
      const deletedIds = new Set();
      for (const { id, payload } of rows) {
        if (payload) rowsById.set(id, payload);
        else deletedIds.add(id);
      }
      return { rowsById, deletedIds };
    },

    async countRows(userId, table) {
      const { name } = TABLES[table];
      const { rows } = await connection.query({
        name: `count_${name}`,
        text: `SELECT count(*) FROM ${name} WHERE user_id = $1`,
        values: [userId],
      });
      return rows[0].count;
    },

    /** Returns a Map from each of `deliveryIds` to its number of readings. */
    async countReadings(userId, deliveryIds) {
      const { rows } = await connection.query({
        name: 'count_readings_by_delivery',
        text: `SELECT requested_id AS id,
                      (SELECT count(*) FROM readings WHERE user_id = $1 AND delivery_id = requested_id)
               FROM unnest($2::uuid[]) AS requested_id`,
        values: [userId, deliveryIds],
      });
      return new Map(rows.map(({ id, count }) => [id, count]));
    },

    /** Lists deliveries or ledger entries by createdAt, then id. */
    listOldestRows(userId, table, limit = null) {
      const { name, jsonExpression } = TABLES[table];
      return queryPayloads({
        name: `list_oldest_${name}`,
        text: `SELECT ${jsonExpression} AS payload FROM ${name}
               WHERE user_id = $1 ORDER BY created_at, id LIMIT $2`,
        values: [userId, limit],
      });
    },

    listReadings(userId, deliveryId) {
      return queryPayloads({
        name: 'list_readings',
        text: `SELECT ${TABLES.readings.jsonExpression} AS payload FROM readings
               WHERE user_id = $1 AND delivery_id = $2 ORDER BY taken_at, id`,
        values: [userId, deliveryId],
      });
    },

    /** The rows take the consecutive versions after `baseVersion`. */
    async upsertRows(userId, table, rows, { baseVersion, areAllNew }) {
      const { name, columnList, excludedList, recordDefinition } = TABLES[table];
      // The clause costs a second index lookup for each row, so it is left out where it can be.
      const conflictClause = `ON CONFLICT (user_id, id) DO UPDATE
                              SET (version, ${columnList}) = (excluded.version, ${excludedList})`;
      await connection.query({
        name: `${areAllNew ? 'insert' : 'upsert'}_${name}`,
        text: `INSERT INTO ${name} (user_id, version, ${columnList})
               SELECT $1, $3 + ordinality, ${columnList}
               FROM ROWS FROM (json_to_recordset($2) AS (${recordDefinition}))
                 WITH ORDINALITY AS input (${columnList}, ordinality)
               ${areAllNew ? '' : conflictClause}`,
        values: [userId, JSON.stringify(rows), baseVersion],
      });
    },

    /**
     * Replaces the rows with tombstones, which take the consecutive versions after `baseVersion`.
     * A delivery's readings are deleted with it.
     */
    async deleteRows(userId, table, ids, baseVersion) {
      const { name } = TABLES[table];
      await connection.query({
        name: `delete_${name}`,
        text: `WITH deleted AS (DELETE FROM ${name} WHERE user_id = $1 AND id = ANY($2))
               INSERT INTO tombstones (user_id, id, table_name, version)
               SELECT $1, id, $3, $4 + ordinality
               FROM unnest($2::uuid[]) WITH ORDINALITY AS input (id, ordinality)`,
        values: [userId, ids, table, baseVersion],
      });
    },

    /** Returns up to `limit` of `{ version, op, table, payloadJson }`, in version order. */
    async listChanges(userId, sinceVersion, limit) {
      const { rows } = await connection.query({
        name: 'list_changes',
        text: LIST_CHANGES,
        values: [userId, sinceVersion, limit],
      });
      return rows;
    },
  };
}
