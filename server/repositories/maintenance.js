// Whole-table statements. They take the pool itself, since no request timeout applies to them.

export async function deleteExpiredRows(pool, { now, sessionLifetimeMs }) {
  const oldestValidUse = new Date(now.getTime() - sessionLifetimeMs);
  await pool.query('DELETE FROM sessions WHERE last_used_at < $1', [oldestValidUse]);
  await pool.query('DELETE FROM sign_in_codes WHERE expires_at < $1', [now]);
  await pool.query('DELETE FROM rate_limits WHERE expire < $1', [now.getTime()]);
}

/** Invalidates every cursor. Returns the number of users. */
export async function renewSyncEpochs(pool) {
  const { rowCount } = await pool.query('UPDATE users SET sync_epoch = gen_random_uuid()');
  return rowCount;
}
