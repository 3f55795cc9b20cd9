import { runDueWork, startTestServices } from '../../../tests/support/testServices';
import { selectIsPaid } from '../../store/selectors';

describe('loadPlans', () => {
  it('returns the store’s plans', async () => {
    const app = await startTestServices();

    expect(await app.purchases.loadPlans()).toMatchObject([{ id: 'monthly' }, { id: 'yearly' }]);
  });

  it('rejects with billing_failed when Billing fails', async () => {
    const app = await startTestServices();
    jest.spyOn(app.device.billing, 'getPlans').mockRejectedValue(new Error('No connection'));

    await expect(app.purchases.loadPlans()).rejects.toMatchObject({ code: 'billing_failed' });
  });
});

describe('purchasePlan', () => {
  it('activates the paid tier', async () => {
    const app = await startTestServices();

    expect(await app.purchases.purchasePlan('monthly')).toBe('active');
    expect(app.select(selectIsPaid)).toBe(true);
  });

  it('changes nothing when the user cancels', async () => {
    const app = await startTestServices();
    app.device.billing.setNextOutcome('cancel');

    expect(await app.purchases.purchasePlan('monthly')).toBe('cancelled');
    expect(app.select(selectIsPaid)).toBe(false);
  });

  it('rejects with billing_failed when Billing fails', async () => {
    const app = await startTestServices();
    app.device.billing.setNextOutcome('fail');

    await expect(app.purchases.purchasePlan('monthly')).rejects.toMatchObject({
      code: 'billing_failed',
    });
    expect(app.select(selectIsPaid)).toBe(false);
  });

  it('rejects with billing_failed after 30 seconds when Billing hangs', async () => {
    const app = await startTestServices();
    app.device.billing.setNextOutcome('hang');
    const outcome = app.purchases.purchasePlan('monthly').catch((error) => error.code);

    await app.advanceTime(30_000);

    expect(await outcome).toBe('billing_failed');
    expect(app.select(selectIsPaid)).toBe(false);
  });

  it('activates a purchase that completes after the timeout', async () => {
    const app = await startTestServices();
    const { purchase } = app.device.billing;
    jest.spyOn(app.device.billing, 'purchase').mockImplementation(async (planId) => {
      await new Promise((resolve) => setTimeout(resolve, 45_000));
      return purchase(planId);
    });
    const outcome = app.purchases.purchasePlan('monthly').catch((error) => error.code);

    await app.advanceTime(45_000);

    expect(await outcome).toBe('billing_failed');
    expect(app.select(selectIsPaid)).toBe(true);
  });

  it('stays on the free tier while the server is unreachable', async () => {
    const app = await startTestServices();
    app.api.setOffline(true);

    expect(await app.purchases.purchasePlan('monthly')).toBe('pending');
    expect(app.select(selectIsPaid)).toBe(false);
  });

  it('activates a pending purchase with the next retry', async () => {
    const app = await startTestServices();
    app.api.setOffline(true);
    await app.purchases.purchasePlan('monthly');
    await runDueWork();

    app.api.setOffline(false);
    await app.advanceTime(2000);

    expect(app.select(selectIsPaid)).toBe(true);
  });

  it('rejects with the server’s code when the receipt belongs to another account', async () => {
    const app = await startTestServices();
    app.api.failNextCall('PUT /account/entitlement', { status: 409, code: 'receipt_in_use' });

    await expect(app.purchases.purchasePlan('monthly')).rejects.toMatchObject({
      code: 'receipt_in_use',
    });
    await runDueWork();
    expect(app.select(selectIsPaid)).toBe(false);
  });
});

describe('restorePurchases', () => {
  it('activates an existing subscription', async () => {
    const app = await startTestServices();
    await app.device.billing.purchase('yearly');

    expect(await app.purchases.restorePurchases()).toBe('active');
    expect(app.select(selectIsPaid)).toBe(true);
  });

  it('returns none without a subscription', async () => {
    const app = await startTestServices();

    expect(await app.purchases.restorePurchases()).toBe('none');
  });

  it('returns none for an expired subscription', async () => {
    const app = await startTestServices();
    app.device.billing.expireSubscription();

    expect(await app.purchases.restorePurchases()).toBe('none');
  });

  it('returns pending while the server is unreachable', async () => {
    const app = await startTestServices();
    await app.device.billing.purchase('yearly');
    app.api.setOffline(true);

    expect(await app.purchases.restorePurchases()).toBe('pending');
  });
});
