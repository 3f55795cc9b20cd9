import { screen } from '@testing-library/react-native';
import { unavailableBilling } from '../src/services/device/unavailableBilling';
import { reconnectDevice } from './support/deviceEvents';
import { getButton, getHeading, listTexts, queryButton } from './support/queries';
import { advanceTime, renderApp } from './support/renderApp';
import { createNamedRows } from './support/screenFixtures';
import { fillNewDelivery, openTab, pressButton, selectOption } from './support/userActions';

const BILLING_FAILURE = 'The store didn’t finish that. Check your connection and try again.';
const NO_SUBSCRIPTION = 'No subscription was found for this store account.';

async function openPaywall(deviceOverrides) {
  const app = await renderApp({}, deviceOverrides);
  await openTab('Settings');
  await pressButton(/^Get Tideover Pro/);
  return app;
}

describe('the offer', () => {
  it('shows each plan with its price, period and trial', async () => {
    await openPaywall();

    expect(
      screen.getByRole('radio', {
        name: 'Monthly $2.99 a month 7-day free trial Renews automatically',
      }),
    ).toBeChecked();
    expect(
      screen.getByRole('radio', {
        name: 'Yearly $19.99 a year 14-day free trial Renews automatically',
      }),
    ).not.toBeChecked();
  });

  it('offers Restore when the plans fail to load', async () => {
    const { device } = await renderApp(createNamedRows(['Coffee', 'Razors', 'Soap']));
    jest.spyOn(device.billing, 'getPlans').mockRejectedValue(new Error('Store unavailable'));

    await openTab('Shelf');
    await pressButton('Add delivery');

    expect(getButton('Restore purchases')).toBeOnTheScreen();
  });

  it('states the renewal terms of the selected plan, with the legal links', async () => {
    await openPaywall();

    await selectOption(/^Yearly/);

    expect(
      screen.getByText(/^14-day free trial, then \$19\.99 a year\..* renews automatically/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Terms of use' })).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Privacy policy' })).toBeOnTheScreen();
  });

  it('promises no trial to a user who is not eligible', async () => {
    const plan = { id: 'monthly', period: 'month', price: 2.99, currency: 'USD', trialText: null };

    await openPaywall({ billing: { ...unavailableBilling, getPlans: async () => [plan] } });

    expect(screen.getByText(/^\$2\.99 a month\. Your store account is charged/)).toBeOnTheScreen();
    expect(screen.queryByText(/trial/)).toBeNull();
  });

  it('says that Pro is not available when the store has no plans', async () => {
    await openPaywall({ billing: unavailableBilling });

    expect(screen.getByText(/^Tideover Pro is not available to buy yet/)).toBeOnTheScreen();
    expect(queryButton('Purchase')).toBeNull();
    expect(getButton('Not now')).toBeOnTheScreen();
  });

  it('loads the plans again after a failure', async () => {
    const { device } = await renderApp();
    jest.spyOn(device.billing, 'getPlans').mockRejectedValueOnce(new Error('Store unavailable.'));
    await openTab('Settings');
    await pressButton(/^Get Tideover Pro/);

    await pressButton(`${BILLING_FAILURE} Try again`);

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });
});

describe('a purchase', () => {
  it('activates the selected plan', async () => {
    await openPaywall();
    await selectOption(/^Yearly/);

    await pressButton('Purchase');
    expect(getHeading('You have Tideover Pro')).toBeOnTheScreen();
    await pressButton('Done');

    expect(screen.getByText('Renews or ends on Mar 1, 2028')).toBeOnTheScreen();
  });

  it('leads from the free limit to a fourth delivery', async () => {
    const { api } = await renderApp(createNamedRows(['Coffee', 'Razors', 'Soap']));
    await openTab('Shelf');
    await pressButton('Add delivery');

    await pressButton('Purchase');
    await pressButton('Add your delivery');
    await fillNewDelivery();
    await pressButton('Save');

    expect(api.listRows('deliveries')).toHaveLength(4);
  });

  it('is silent when cancelled', async () => {
    const { device } = await openPaywall();
    device.billing.setNextOutcome('cancel');
    const textsBefore = listTexts(/./);

    await pressButton('Purchase');

    expect(listTexts(/./)).toEqual(textsBefore);
    expect(getButton('Purchase')).toBeEnabled();
  });

  it('can be tried again after a failure', async () => {
    const { device } = await openPaywall();
    device.billing.setNextOutcome('fail');
    await pressButton('Purchase');
    expect(screen.getByText(BILLING_FAILURE)).toBeOnTheScreen();

    await pressButton('Try again');

    expect(getHeading('You have Tideover Pro')).toBeOnTheScreen();
  });

  it('offers a retry when the store has not answered in 30 seconds', async () => {
    const { device, api } = await openPaywall();
    device.billing.setNextOutcome('hang');
    await pressButton('Purchase');
    expect(getButton('Purchase')).toBeBusy();

    await advanceTime(30_000);

    expect(getButton('Try again')).toBeEnabled();
    expect(api.getUser().entitlement).toBe('free');
  });

  it('is not offered a second time while the server is unreachable', async () => {
    const { api } = await openPaywall();
    api.setOffline(true);

    await pressButton('Purchase');

    expect(screen.getByText(/^Your purchase went through/)).toBeOnTheScreen();
    expect(queryButton('Purchase')).toBeNull();
  });

  it('takes effect when the server is reachable again', async () => {
    const app = await openPaywall();
    app.api.setOffline(true);
    await pressButton('Purchase');

    await reconnectDevice(app);

    expect(getHeading('You have Tideover Pro')).toBeOnTheScreen();
  });

  it('says when the subscription belongs to another account', async () => {
    const { api } = await openPaywall();
    api.failNextCall('PUT /account/entitlement', { status: 409, code: 'receipt_in_use' });

    await pressButton('Purchase');

    expect(screen.getByText(/^That subscription belongs to another/)).toBeOnTheScreen();
  });
});

describe('Restore purchases', () => {
  it('activates the subscription of the store account', async () => {
    const { device } = await openPaywall();
    await device.billing.purchase('monthly');

    await pressButton('Restore purchases');

    expect(getHeading('You have Tideover Pro')).toBeOnTheScreen();
  });

  it('says when there is no subscription', async () => {
    await openPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText(NO_SUBSCRIPTION)).toBeOnTheScreen();
  });

  it('replaces an earlier result with a failure', async () => {
    const { device } = await openPaywall();
    await pressButton('Restore purchases');
    device.billing.setNextOutcome('fail');

    await pressButton('Restore purchases');

    expect(screen.getByText(BILLING_FAILURE)).toBeOnTheScreen();
    expect(screen.queryByText(NO_SUBSCRIPTION)).toBeNull();
  });
});
