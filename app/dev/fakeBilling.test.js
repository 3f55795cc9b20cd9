import { createFakeBilling } from './fakeBilling';

function createBilling() {
  const clock = { now: () => new Date('2027-01-10T12:00:00.000Z') };
  return createFakeBilling({ clock, createId: () => 'subscription-1' });
}

describe('createFakeBilling', () => {
  it('issues a receipt that expires after the period of the plan', async () => {
    expect(await createBilling().purchase('monthly')).toEqual({
      receipt: 'fake:subscription-1:1799582400000:1802260800000',
    });
  });

  it('offers no trial after the first purchase', async () => {
    const billing = createBilling();

    await billing.purchase('yearly');

    expect(await billing.getPlans()).toMatchObject([{ trialText: null }, { trialText: null }]);
  });

  it('applies an outcome to one call only', async () => {
    const billing = createBilling();

    billing.setNextOutcome('cancel');

    expect(await billing.purchase('monthly')).toBeNull();
    expect(await billing.purchase('monthly')).not.toBeNull();
  });

  it('issues no receipt for a failed purchase', async () => {
    const billing = createBilling();
    billing.setNextOutcome('fail');

    await expect(billing.purchase('monthly')).rejects.toThrow("nextOutcome is 'fail'");

    expect(await billing.getEntitlement()).toBeNull();
  });

  it('expires a subscription with a newer receipt while the clock is frozen', async () => {
    const billing = createBilling();
    await billing.purchase('monthly');

    billing.expireSubscription();

    expect(await billing.getEntitlement()).toEqual({
      receipt: 'fake:subscription-1:1799582400001:1799496000000',
    });
  });
});
