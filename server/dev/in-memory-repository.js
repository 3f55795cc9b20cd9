import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createChangeTables, createInMemorySyncQueries } from './in-memory-sync-queries.js';

function deleteWhere(map, predicate) {
  for (const [key, value] of map) {
    if (predicate(value)) map.delete(key);
  }
}

function createUserQueries({ accounts, sessions, subscriptions }) {
  const userIdsByEmail = new Map();

  async function findUser(userId) {
    return accounts.get(userId)?.user ?? null;
  }

  return {
    findUser,
    lockUser: findUser,
    findUserByEmail: (email) => findUser(userIdsByEmail.get(email)),

    async insertUser(user) {
      if (userIdsByEmail.has(user.email)) return null;
      userIdsByEmail.set(user.email, user.id);
      accounts.set(user.id, { user, changeTables: createChangeTables() });
      return user;
    },

    async updateUser(user) {
      accounts.get(user.id).user = user;
    },

    async deleteUser(userId) {
      userIdsByEmail.delete(accounts.get(userId)?.user.email);
      accounts.delete(userId);
      deleteWhere(sessions, (session) => session.userId === userId);
      deleteWhere(subscriptions, (subscription) => subscription.userId === userId);
    },

    async listSubscriptions(userId) {
      return [...subscriptions.values()].filter((subscription) => subscription.userId === userId);
    },

    async upsertSubscription(userId, subscription) {
      const stored = subscriptions.get(subscription.subscriptionId);
      if (stored && stored.userId !== userId) return false;
      subscriptions.set(subscription.subscriptionId, { ...subscription, userId });
      return true;
    },
  };
}

function createAuthQueries({ accounts, sessions }) {
  const signInCodes = new Map();

  return {
    async insertSession(session) {
      sessions.set(session.tokenHash, session);
    },

    async findSession(tokenHash) {
      const session = sessions.get(tokenHash);
      if (!session) return null;
      const { syncEpoch, syncVersion } = accounts.get(session.userId).user;
      return { ...session, syncEpoch, syncVersion };
    },

    async updateSessionLastUsedAt(tokenHash, lastUsedAt) {
      const session = sessions.get(tokenHash);
      if (session) session.lastUsedAt = lastUsedAt;
    },

    async deleteSession(tokenHash) {
      sessions.delete(tokenHash);
    },

    async deleteUserSessions(userId, { exceptTokenHash } = {}) {
      deleteWhere(
        sessions,
        (session) => session.userId === userId && session.tokenHash !== exceptTokenHash,
      );
    },

    async upsertSignInCode({ email, codeHash, expiresAt }) {
      signInCodes.set(email, { codeHash, expiresAt, attemptCount: 0 });
    },

    async addSignInCodeAttempts(email, increment) {
      const code = signInCodes.get(email);
      if (!code) return null;
      code.attemptCount += increment;
      return { ...code };
    },

    async deleteSignInCode(email) {
      return signInCodes.delete(email);
    },
  };
}

/**
 * Implements repositories/postgres-repository.js in memory. Transactions run one at a time and
 * do not roll back.
 */
export function createInMemoryRepository() {
  const tables = { accounts: new Map(), sessions: new Map(), subscriptions: new Map() };
  const queries = {
    ...createUserQueries(tables),
    ...createAuthQueries(tables),
    ...createInMemorySyncQueries(tables.accounts),
  };
  let lastTransaction = Promise.resolve();

  return {
    ...queries,

    runInTransaction(callback) {
      const runCallback = () => callback(queries);
      lastTransaction = lastTransaction.then(runCallback, runCallback);
      return lastTransaction;
    },

    createRateLimiter: (options) => new RateLimiterMemory(options),

    async checkConnection() {},
  };
}
