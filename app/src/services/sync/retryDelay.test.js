import { computeRetryDelayMs } from './retryDelay';

it.each([
  [{ failureCount: 1, jitter: 0 }, 1000],
  [{ failureCount: 1, jitter: 1 }, 2000],
  [{ failureCount: 4, jitter: 1 }, 16_000],
  [{ failureCount: 5000, jitter: 1 }, 300_000],
  [{ failureCount: 1, jitter: 1, retryAfterSeconds: 45 }, 45_000],
  [{ failureCount: 4, jitter: 1, retryAfterSeconds: 1 }, 16_000],
  [{ failureCount: 1, jitter: 1, retryAfterSeconds: 1e9 }, 3_600_000],
])('for %j, returns %i ms', (input, expectedDelayMs) => {
  expect(computeRetryDelayMs(input)).toBe(expectedDelayMs);
});
