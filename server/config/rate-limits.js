const MINUTE_SECONDS = 60;

/** Each key may use `points` requests in a window of `duration` seconds. */
export const DEFAULT_RATE_LIMITS = {
  authRequestsByIp: { points: 300, duration: 15 * MINUTE_SECONDS },
  passwordAttemptsByEmail: { points: 10, duration: 15 * MINUTE_SECONDS },
  codeRequestsByEmail: { points: 5, duration: 30 * MINUTE_SECONDS },
  codeAttemptsByEmail: { points: 15, duration: 30 * MINUTE_SECONDS },
  syncRequestsByUser: { points: 600, duration: MINUTE_SECONDS },
  accountRequestsByUser: { points: 30, duration: MINUTE_SECONDS },
};
