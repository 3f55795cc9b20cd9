import { createDelivery, createPaidUser, toInstant } from '../../tests/factories';
import { createDeliveries } from '../../tests/support/accountFixtures';
import { startTestServices } from '../../tests/support/testServices';
import { selectIsPaid, selectShelfSummaries, selectSummary, selectToday } from '../store/selectors';

const MINUTE_MS = 60_000;
const deliveryId = createDelivery().id;

it('advances today at local midnight', async () => {
  const app = await startTestServices({ now: '2027-03-01T23:59' });

  await app.advanceTime(MINUTE_MS);

  expect(app.select(selectToday)).toBe('2027-03-02');
});

it('advances today on foreground', async () => {
  const app = await startTestServices();
  app.device.clock.setTime('2027-03-05T08:00');

  await app.setForeground(true);

  expect(app.select(selectToday)).toBe('2027-03-05');
});

it('makes a decision due at 09:00 on the reminder date', async () => {
  const app = await startTestServices({ now: '2027-03-06T08:59' });
  expect(app.select(selectSummary, deliveryId).phase).toBe('upcoming');

  await app.advanceTime(MINUTE_MS);

  expect(app.select(selectSummary, deliveryId).phase).toBe('decisionDue');
});

it('keeps a summary between two boundaries', async () => {
  const app = await startTestServices({ now: '2027-03-01T10:00' });
  const summary = app.select(selectSummary, deliveryId);

  await app.advanceTime(600 * MINUTE_MS);

  expect(app.select(selectSummary, deliveryId)).toBe(summary);
});

describe('at entitlementExpiresAt, while offline', () => {
  async function startAndPassExpiry() {
    const user = createPaidUser({ entitlementExpiresAt: toInstant('2027-03-01T08:30') });
    const app = await startTestServices({ user, deliveries: createDeliveries(4) });
    app.api.setOffline(true);
    await app.advanceTime(30 * MINUTE_MS);
    return app;
  }

  it('ends the paid tier', async () => {
    const app = await startAndPassExpiry();

    expect(app.select(selectIsPaid)).toBe(false);
  });

  it('makes all but the three oldest deliveries read-only', async () => {
    const app = await startAndPassExpiry();

    const flags = app.select(selectShelfSummaries).map(({ isReadOnly }) => isReadOnly);
    expect(flags).toEqual([false, false, false, true]);
  });
});
