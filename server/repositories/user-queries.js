import { TABLES } from './tables.js';

const { columnList, recordDefinition, jsonExpression } = TABLES.users;
const SELECT_USER = `SELECT ${jsonExpression} AS record FROM users`;
const SELECT_PARAMETER = `SELECT * FROM json_to_record($1) AS input (${recordDefinition})`;

export function createUserQueries(connection) {
  async function queryUser(statement) {
    const { rows } = await connection.query(statement);
    return rows[0]?.record ?? null;
  }

  return {
    /** Returns the user, or null when the email is taken. */
    insertUser(user) {
      return queryUser({
        name: 'insert_user',
        text: `INSERT INTO users (${columnList}) ${SELECT_PARAMETER}
               ON CONFLICT (email) DO NOTHING
               RETURNING ${jsonExpression} AS record`,
        values: [user],
      });
    },

    findUser(userId) {
      return queryUser({
        name: 'find_user',
        text: `${SELECT_USER} WHERE id = $1`,
        values: [userId],
      });
    },

    findUserByEmail(email) {
      return queryUser({
        name: 'find_user_by_email',
        text: `${SELECT_USER} WHERE email = $1`,
        values: [email],
      });
    },

    /** Returns the user, or null, and blocks their other writers until the transaction ends. */
    lockUser(userId) {
      return queryUser({
        name: 'lock_user',
        text: `${SELECT_USER} WHERE id = $1 FOR UPDATE`,
        values: [userId],
      });
    },

    /** Writes every field, so `user` must derive from `lockUser` in the same transaction. */
    async updateUser(user) {
      await connection.query({
        name: 'update_user',
        text: `UPDATE users SET (${columnList}) = (${SELECT_PARAMETER}) WHERE id = $2`,
        values: [user, user.id],
      });
    },

    /** Deletes the user and every row that has their user_id. */
    async deleteUser(userId) {
      await connection.query({
        name: 'delete_user',
        text: 'DELETE FROM users WHERE id = $1',
        values: [userId],
      });
    },

    async listSubscriptions(userId) {
      const { rows } = await connection.query({
        name: 'list_subscriptions',
        text: `SELECT subscription_id AS "subscriptionId", entitlement,
                      issued_at AS "issuedAt", expires_at AS "expiresAt"
               FROM subscriptions WHERE user_id = $1`,
        values: [userId],
      });
      return rows;
    },

    /** Returns false, and writes nothing, when another user has the subscription. */
    async upsertSubscription(userId, { subscriptionId, entitlement, issuedAt, expiresAt }) {
      const { rowCount } = await connection.query({
        name: 'upsert_subscription',
        text: `INSERT INTO subscriptions (subscription_id, user_id, entitlement, issued_at, expires_at)
               VALUES ($1, $2, $3, $4, $5)
               ON CONFLICT (subscription_id) DO UPDATE
               SET entitlement = $3, issued_at = $4, expires_at = $5
               WHERE subscriptions.user_id = $2`,
        values: [subscriptionId, userId, entitlement, issuedAt, expiresAt],
      });
      return rowCount === 1;
    },
  };
}
