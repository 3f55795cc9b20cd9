import { createDelivery, createPaidUser } from '../../../tests/factories';
import { runDueWork, startTestServices } from '../../../tests/support/testServices';
import { selectIsPaid, selectPendingChangeCount } from '../../store/selectors';

const ENTITLEMENT_ROUTE = 'PUT /account/entitlement';
const serviceUnavailable = { status: 503, code: 'service_unavailable' };

/** Returns an app, not yet started, with one queued change and a receipt that it has not seen. */
async function relaunchWithNewReceipt(options) {
  const app = await startTestServices(options);
  app.api.setOffline(true);
  app.actions.keepBox(createDelivery().id);
  await runDueWork();
  await app.device.billing.purchase('monthly');
  app.api.setOffline(false);
  return app.relaunch();
}

it('sends a new receipt before the outbox', async () => {
  const app = await relaunchWithNewReceipt();
  const requestCount = app.api.listRequests().length;

  await app.startAndSettle();

  const routes = app.api.listRequests().map(({ route }) => route);
  expect(routes.slice(requestCount, requestCount + 2)).toEqual([ENTITLEMENT_ROUTE, 'POST /sync']);
});

it('does not send an accepted receipt again on foreground', async () => {
  const app = await (await relaunchWithNewReceipt()).startAndSettle();

  await app.setForeground(true);

  expect(app.api.listRequests(ENTITLEMENT_ROUTE)).toHaveLength(1);
});

it('syncs after a refused receipt, and does not send it again', async () => {
  const app = await relaunchWithNewReceipt();
  app.api.failNextCall(ENTITLEMENT_ROUTE, { status: 400, code: 'receipt_invalid' });

  await app.startAndSettle();
  expect(app.select(selectPendingChangeCount)).toBe(0);

  await app.setForeground(true);
  expect(app.api.listRequests(ENTITLEMENT_ROUTE)).toHaveLength(1);
});

it('holds the outbox of a free account until the receipt can be verified', async () => {
  const app = await relaunchWithNewReceipt();
  app.api.failNextCall(ENTITLEMENT_ROUTE, serviceUnavailable);

  await app.startAndSettle();
  expect(app.select(selectPendingChangeCount)).toBe(1);

  await app.advanceTime(2000);
  expect(app.select(selectPendingChangeCount)).toBe(0);
});

it('sends the outbox of a paid account while the receipt cannot be verified', async () => {
  const app = await relaunchWithNewReceipt({ user: createPaidUser() });
  app.api.failNextCall(ENTITLEMENT_ROUTE, serviceUnavailable);

  await app.startAndSettle();

  expect(app.select(selectPendingChangeCount)).toBe(0);
});

it.each([
  ['fails', () => Promise.reject(new Error('No connection'))],
  ['hangs', () => new Promise(() => {})],
])('syncs and keeps the entitlement when getEntitlement %s', async (_outcome, getEntitlement) => {
  const app = await relaunchWithNewReceipt({ user: createPaidUser() });
  jest.spyOn(app.device.billing, 'getEntitlement').mockImplementation(getEntitlement);

  await app.start();
  await app.advanceTime(3000);

  expect(app.select(selectPendingChangeCount)).toBe(0);
  expect(app.select(selectIsPaid)).toBe(true);
});

it('downgrades on foreground when the subscription has expired', async () => {
  const app = await startTestServices();
  await app.purchases.purchasePlan('monthly');
  app.device.billing.expireSubscription();

  await app.setForeground(true);

  expect(app.select(selectIsPaid)).toBe(false);
});

it('keeps the entitlement through an offline restart', async () => {
  const app = await startTestServices();
  await app.purchases.purchasePlan('monthly');
  app.api.setOffline(true);
  await runDueWork();

  const relaunchedApp = await app.relaunch().startAndSettle();

  expect(relaunchedApp.select(selectIsPaid)).toBe(true);
});
