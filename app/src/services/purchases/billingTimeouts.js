import { ApiError } from '../api/apiError';

export function createBillingTimeouts() {
  const timerIds = new Set();

  /** Awaits a Billing call. Rejects with the code 'billing_failed' when it fails or times out. */
  async function awaitBilling(billingResult, timeoutMs) {
    let timerId;
    const timeout = new Promise((_resolve, reject) => {
      timerId = setTimeout(() => reject(new Error(`Timeout after ${timeoutMs} ms.`)), timeoutMs);
    });
    timerIds.add(timerId);
    try {
      return await Promise.race([billingResult, timeout]);
    } catch (error) {
      throw new ApiError({ code: 'billing_failed', message: `Billing failed: ${error?.message}` });
    } finally {
      clearTimeout(timerId);
      timerIds.delete(timerId);
    }
  }

  return { awaitBilling, stop: () => timerIds.forEach((timerId) => clearTimeout(timerId)) };
}
