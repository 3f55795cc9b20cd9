export function createAuthQueries(connection) {
  return {
    async insertSession({ tokenHash, userId, lastUsedAt, codeVerifiedAt }) {
      await connection.query({
        name: 'insert_session',
        text: `INSERT INTO sessions (token_hash, user_id, last_used_at, code_verified_at)
               VALUES ($1, $2, $3, $4)`,
        values: [tokenHash, userId, lastUsedAt, codeVerifiedAt],
      });
    },

    /** Also returns the user's sync position, so that an empty pull needs no second query. */
    async findSession(tokenHash) {
      const { rows } = await connection.query({
        name: 'find_session',
        text: `SELECT token_hash AS "tokenHash", user_id AS "userId",
                      last_used_at AS "lastUsedAt", code_verified_at AS "codeVerifiedAt",
                      sync_epoch AS "syncEpoch", sync_version AS "syncVersion"
               FROM sessions JOIN users ON users.id = sessions.user_id
               WHERE token_hash = $1`,
        values: [tokenHash],
      });
      return rows[0] ?? null;
    },

    async updateSessionLastUsedAt(tokenHash, lastUsedAt) {
      await connection.query({
        name: 'update_session_last_used_at',
        text: 'UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1',
        values: [tokenHash, lastUsedAt],
      });
    },

    async deleteSession(tokenHash) {
      await connection.query({
        name: 'delete_session',
        text: 'DELETE FROM sessions WHERE token_hash = $1',
        values: [tokenHash],
      });
    },

    async deleteUserSessions(userId, { exceptTokenHash = null } = {}) {
      await connection.query({
        name: 'delete_user_sessions',
        text: 'DELETE FROM sessions WHERE user_id = $1 AND token_hash IS DISTINCT FROM $2',
        values: [userId, exceptTokenHash],
      });
    },

    /** Replaces the email's previous code and resets its attempt count. */
    async upsertSignInCode({ email, codeHash, expiresAt }) {
      await connection.query({
        name: 'upsert_sign_in_code',
        text: `INSERT INTO sign_in_codes (email, code_hash, expires_at, attempt_count)
               VALUES ($1, $2, $3, 0)
               ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
        values: [email, codeHash, expiresAt],
      });
    },

    /** Atomically adds `increment` to the attempt count. Returns the updated code, or null. */
    async addSignInCodeAttempts(email, increment) {
      const { rows } = await connection.query({
        name: 'add_sign_in_code_attempts',
        text: `UPDATE sign_in_codes SET attempt_count = attempt_count + $2 WHERE email = $1
               RETURNING code_hash AS "codeHash", attempt_count AS "attemptCount",
                         expires_at AS "expiresAt"`,
        values: [email, increment],
      });
      return rows[0] ?? null;
    },

    /** Returns whether the email had a code. */
    async deleteSignInCode(email) {
      const { rowCount } = await connection.query({
        name: 'delete_sign_in_code',
        text: 'DELETE FROM sign_in_codes WHERE email = $1',
        values: [email],
      });
      return rowCount === 1;
    },
  };
}
