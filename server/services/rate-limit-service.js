import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { DEFAULT_RATE_LIMITS } from '../config/rate-limits.js';
import { ApiError } from '../utils/api-error.js';
import { computeSha256 } from '../utils/sha256.js';

const CODE_LIMIT_NAMES = ['codeRequestsByEmail', 'codeAttemptsByEmail'];
// Counted by each instance: a shared counter would add a database write to every pull.
const USER_LIMIT_NAMES = ['syncRequestsByUser', 'accountRequestsByUser'];

/** `rateLimits` overrides entries of DEFAULT_RATE_LIMITS. Keys are stored hashed. */
export function createRateLimitService({ repository, rateLimits }) {
  const limiters = {};
  for (const [name, limit] of Object.entries({ ...DEFAULT_RATE_LIMITS, ...rateLimits })) {
    const options = { ...limit, keyPrefix: name };
    limiters[name] = USER_LIMIT_NAMES.includes(name)
      ? new RateLimiterMemory(options)
      : repository.createRateLimiter(options);
  }

  /** Counts one request for `key`, and throws `rate_limited` when it is over the limit. */
  async function consumeLimit(name, key) {
    try {
      await limiters[name].consume(computeSha256(key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
      throw new ApiError('rate_limited', { retryAfterSeconds });
    }
  }

  async function resetLimit(name, key) {
    await limiters[name].delete(computeSha256(key));
  }

  async function resetUserLimits(user) {
    // Anyone can sign up with an address and delete the account, so that resets no code limit.
    const codeLimitNames = user.isEmailVerified ? CODE_LIMIT_NAMES : [];
    await Promise.all([
      resetLimit('passwordAttemptsByEmail', user.email),
      ...codeLimitNames.map((name) => resetLimit(name, user.email)),
      ...USER_LIMIT_NAMES.map((name) => resetLimit(name, user.id)),
    ]);
  }

  return { consumeLimit, resetLimit, resetUserLimits };
}
