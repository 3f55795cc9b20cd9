import { mergePulledUser } from '../../store/outbox';
import { selectIsPaid } from '../../store/selectors';
import { runOptional } from '../logFailure';

// Sync waits for the lookup, so this is much shorter than the other Billing timeouts.
const LOOKUP_TIMEOUT_MS = 3000;

const REFUSAL_CODES = [
  'receipt_invalid',
  'receipt_in_use',
  'validation_failed',
  'payload_too_large',
];

/** Whether `error` means that the server will never accept the receipt. */
export function isReceiptRefusal(error) {
  return REFUSAL_CODES.includes(error.code);
}

/** Tracks the store's latest receipt, and sends it to the server once in each session. */
export function createReceiptService({ device, store, awaitBilling }) {
  let latestReceipt = null;
  let isLookupDue = true;
  const sentReceiptBySession = new WeakMap();

  async function lookUpReceipt() {
    const receiptBeforeLookup = latestReceipt;
    const purchase = await device.billing.getEntitlement();
    // A purchase that completed during the lookup is newer.
    if (purchase && latestReceipt === receiptBeforeLookup) latestReceipt = purchase.receipt;
  }

  /** Sends `receipt` now. Unless the server accepts or refuses it, the next sync sends it again. */
  async function sendReceipt(session, receipt) {
    latestReceipt = receipt;
    sentReceiptBySession.delete(session);
    try {
      const { user } = await session.api.updateEntitlement({ receipt });
      const { entitlement, entitlementExpiresAt } = user;
      session.updateState((state) => mergePulledUser(state, { entitlement, entitlementExpiresAt }));
      sentReceiptBySession.set(session, receipt);
      return user;
    } catch (error) {
      if (isReceiptRefusal(error)) sentReceiptBySession.set(session, receipt);
      throw error;
    }
  }

  /** Rejects when the outbox has to wait, since the server could refuse it without the receipt. */
  async function sendNewReceipt(session) {
    if (isLookupDue) {
      isLookupDue = false;
      await runOptional('Reading the receipt', () =>
        awaitBilling(lookUpReceipt(), LOOKUP_TIMEOUT_MS),
      );
    }
    if (latestReceipt === null || latestReceipt === sentReceiptBySession.get(session)) return;
    try {
      await sendReceipt(session, latestReceipt);
    } catch (error) {
      if (error.code === 'unreachable') throw error;
      if (!isReceiptRefusal(error) && !selectIsPaid(store.getState())) throw error;
    }
  }

  return {
    sendReceipt,
    sendNewReceipt,
    markUnsent: (session) => sentReceiptBySession.delete(session),

    /** Makes the next sync ask Billing for the current receipt first. */
    requestLookup() {
      isLookupDue = true;
    },
  };
}
