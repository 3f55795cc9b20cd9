const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * 60 * 1000;
const MAX_RETRY_AFTER_MS = 60 * 60 * 1000;

/**
 * Returns a delay from half to all of the exponential backoff, and at least `retryAfterSeconds`.
 * `jitter` is a random number from 0 to 1.
 */
export function computeRetryDelayMs({ failureCount, retryAfterSeconds, jitter }) {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  const retryAfterMs = Math.min((retryAfterSeconds ?? 0) * 1000, MAX_RETRY_AFTER_MS);
  return Math.max((backoffMs * (1 + jitter)) / 2, retryAfterMs);
}
