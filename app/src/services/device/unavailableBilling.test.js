import { unavailableBilling } from './unavailableBilling';

describe('unavailableBilling', () => {
  it('offers no plans', async () => {
    expect(await unavailableBilling.getPlans()).toEqual([]);
  });

  it('rejects a purchase', async () => {
    await expect(unavailableBilling.purchase('monthly')).rejects.toThrow('no billing adapter');
  });

  it.each(['restore', 'getEntitlement'])('returns no receipt from %s', async (methodName) => {
    expect(await unavailableBilling[methodName]()).toBeNull();
  });
});
