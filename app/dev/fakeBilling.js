import { addMonths } from 'date-fns/addMonths';
import { subDays } from 'date-fns/subDays';
import { createStore } from 'zustand/vanilla';

const PLANS = [
  { id: 'monthly', period: 'month', price: 2.99, currency: 'USD', trialText: '7-day free trial' },
  { id: 'yearly', period: 'year', price: 19.99, currency: 'USD', trialText: '14-day free trial' },
];
const MONTH_COUNT_BY_PERIOD = { month: 1, year: 12 };

/**
 * A Billing with fixed plans, whose receipts only the dev server's purchase verifier accepts.
 * `store` lets the developer menu observe the state.
 */
export function createFakeBilling({ clock, createId }) {
  const store = createStore(() => ({ nextOutcome: 'succeed', subscription: null }));

  function getCurrentPurchase() {
    const { subscription } = store.getState();
    if (!subscription) return null;
    return {
      receipt: `fake:${subscription.id}:${subscription.issuedAt}:${subscription.expiresAt}`,
    };
  }

  function issueReceipt(expiryDate) {
    const previous = store.getState().subscription;
    const subscription = {
      id: previous?.id ?? createId(),
      // The newest receipt wins, so issuedAt must increase even while the clock is frozen.
      issuedAt: Math.max(clock.now().getTime(), (previous?.issuedAt ?? 0) + 1),
      expiresAt: expiryDate.getTime(),
    };
    store.setState({ subscription });
  }

  async function applyNextOutcome(completeCall) {
    const { nextOutcome } = store.getState();
    store.setState({ nextOutcome: 'succeed' });
    if (nextOutcome === 'cancel') return null;
    if (nextOutcome === 'fail') throw new Error("Billing call failed: nextOutcome is 'fail'");
    if (nextOutcome === 'hang') return new Promise(() => {});
    return completeCall();
  }

  return {
    store,

    async getPlans() {
      const isTrialEligible = store.getState().subscription === null;
      return PLANS.map((plan) => ({ ...plan, trialText: isTrialEligible ? plan.trialText : null }));
    },

    async purchase(planId) {
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan) throw new Error(`Unknown planId: ${planId}`);
      return applyNextOutcome(() => {
        issueReceipt(addMonths(clock.now(), MONTH_COUNT_BY_PERIOD[plan.period]));
        return getCurrentPurchase();
      });
    },

    async restore() {
      return applyNextOutcome(getCurrentPurchase);
    },

    async getEntitlement() {
      return getCurrentPurchase();
    },

    /** Sets how the next `purchase` or `restore` ends: 'succeed', 'cancel', 'fail' or 'hang'. */
    setNextOutcome(nextOutcome) {
      store.setState({ nextOutcome });
    },

    /** Replaces the receipt with one that expired a day ago. */
    expireSubscription() {
      issueReceipt(subDays(clock.now(), 1));
    },
  };
}
