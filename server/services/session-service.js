import { randomBytes } from 'node:crypto';
import { ApiError } from '../utils/api-error.js';
import { computeSha256 } from '../utils/sha256.js';
import { toPublicUser } from './users.js';

const HOUR_MS = 60 * 60 * 1000;
const TOKEN_BYTE_COUNT = 32;

/** A session expires when it is unused for this long. */
export const SESSION_LIFETIME_MS = 90 * 24 * HOUR_MS;

export function createSessionService({ repository, clock }) {
  return {
    /** Returns the API's `Session`. Only the token's hash is stored. */
    async createSession(transaction, user, { codeVerifiedAt = null } = {}) {
      const now = clock.now();
      const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
      await transaction.insertSession({
        tokenHash: computeSha256(token),
        userId: user.id,
        lastUsedAt: now,
        codeVerifiedAt,
      });
      return { token, user: toPublicUser(user, now) };
    },

    /** Returns the token's session, or throws `unauthorized`. */
    async authenticateToken(token) {
      const session = await repository.findSession(computeSha256(token));
      if (!session) throw new ApiError('unauthorized');

      const now = clock.now();
      const idleMs = now - session.lastUsedAt;
      if (idleMs >= SESSION_LIFETIME_MS) throw new ApiError('unauthorized');
      // At most hourly, so that a typical request writes nothing.
      if (idleMs >= HOUR_MS) await repository.updateSessionLastUsedAt(session.tokenHash, now);
      return session;
    },

    deleteSession: (session) => repository.deleteSession(session.tokenHash),
  };
}
