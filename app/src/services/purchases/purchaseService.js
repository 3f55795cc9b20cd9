import { isPaidTier } from '../../domain/tier';
import { ApiError } from '../api/apiError';
import { isReceiptRefusal } from './receiptService';

const PLANS_TIMEOUT_MS = 10_000;
// The user may be in the store's payment or sign-in dialog.
const DIALOG_TIMEOUT_MS = 30_000;

export function createPurchaseService({ device, sessions, sync, receipts, awaitBilling }) {
  const { billing, clock } = device;

  async function redeemReceipt(session, receipt) {
    try {
      const user = await receipts.sendReceipt(session, receipt);
      return isPaidTier(user, clock.now()) ? 'active' : 'none';
    } catch (error) {
      if (isReceiptRefusal(error)) throw error;
      return 'pending';
    } finally {
      sync.scheduleSync();
    }
  }

  /** Resolves with null when Billing returns no receipt, else with the outcome of redeeming it. */
  function completeDialog(dialogResult) {
    const session = sessions.getSession();
    const redeemPurchase = (purchase) => purchase && redeemReceipt(session, purchase.receipt);
    return awaitBilling(dialogResult, DIALOG_TIMEOUT_MS).then(redeemPurchase, (error) => {
      // A payment that completes after the timeout still counts.
      dialogResult.then(redeemPurchase).catch(() => {});
      throw error;
    });
  }

  return {
    loadPlans: () => awaitBilling(billing.getPlans(), PLANS_TIMEOUT_MS),

    /** Resolves with 'active', 'cancelled', or 'pending' while the server lacks the receipt. */
    async purchasePlan(planId) {
      const outcome = await completeDialog(billing.purchase(planId));
      if (outcome === 'none') {
        throw new ApiError({ code: 'receipt_invalid', message: 'receipt has already expired.' });
      }
      return outcome ?? 'cancelled';
    },

    /** Resolves with 'active', 'none' or 'pending'. */
    async restorePurchases() {
      return (await completeDialog(billing.restore())) ?? 'none';
    },
  };
}
