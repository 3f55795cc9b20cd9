import { createDelivery, createPaidUser, createReading, createUser } from '../../tests/factories';
import { createDeliveries } from '../../tests/support/accountFixtures';
import { runDueWork, startTestServices } from '../../tests/support/testServices';
import * as selectors from './selectors';

const { selectPendingChangeCount, selectShelfSummaries, selectSummary, selectTodaySummaries } =
  selectors;

const listNames = (summaries) => summaries.map(({ delivery }) => delivery.name);

/** With a level of 12 the status is 'ok'. */
async function startWithDeliveries(names) {
  const deliveries = createDeliveries(names.length).map((delivery, index) => ({
    ...delivery,
    name: names[index],
  }));
  const readings = deliveries.map(({ id }) => createReading({ deliveryId: id, remaining: 12 }));
  const app = await startTestServices({ deliveries, readings });
  return { app, ids: deliveries.map(({ id }) => id) };
}

describe('summaries', () => {
  it('moves a delivery to the top of Today when a reading makes it short', async () => {
    const { app, ids } = await startWithDeliveries(['Coffee', 'Razors', 'Tea']);
    app.select(selectTodaySummaries);

    app.actions.recordReading(ids[2], { remaining: 1 });

    expect(listNames(app.select(selectTodaySummaries))).toEqual(['Tea', 'Coffee', 'Razors']);
  });

  it('orders the shelf by name, whatever the letter case', async () => {
    const { app } = await startWithDeliveries(['Tea', 'coffee', 'Razors']);

    expect(listNames(app.select(selectShelfSummaries))).toEqual(['coffee', 'Razors', 'Tea']);
  });

  it('returns undefined for a deleted delivery', async () => {
    const { app, ids } = await startWithDeliveries(['Coffee', 'Tea']);
    app.select(selectTodaySummaries);

    app.actions.deleteDelivery(ids[0]);

    expect(app.select(selectSummary, ids[0])).toBeUndefined();
    expect(listNames(app.select(selectTodaySummaries))).toEqual(['Tea']);
  });

  it('recomputes the status when the buffer changes', async () => {
    const { app, ids } = await startWithDeliveries(['Coffee']);
    app.select(selectTodaySummaries);

    app.actions.updateSettings({ bufferDays: 1 });

    expect(app.select(selectSummary, ids[0]).status).toBe('early');
  });

  it.each([
    ['paid', createPaidUser(), 5],
    ['free', createUser(), 2],
  ])('uses the lead of the %s tier', async (_tier, user, expectedLeadDays) => {
    const delivery = createDelivery({ leadDaysOverride: 5 });
    const app = await startTestServices({ user, deliveries: [delivery] });

    expect(app.select(selectSummary, delivery.id).leadDays).toBe(expectedLeadDays);
  });
});

describe('memoisation', () => {
  it('keeps another delivery’s summary through a reading and its sync', async () => {
    const { app, ids } = await startWithDeliveries(['Coffee', 'Tea']);
    const summary = app.select(selectSummary, ids[1]);

    app.actions.recordReading(ids[0], { remaining: 1 });
    await runDueWork();

    expect(app.select(selectSummary, ids[1])).toBe(summary);
  });

  it('keeps the summary of a delivery with a rejected reading when another one syncs', async () => {
    const { app, ids } = await startWithDeliveries(['Coffee', 'Tea']);
    app.api.rejectNextOperation({ code: 'validation_failed' });
    app.actions.recordReading(ids[1], { remaining: 1 });
    await runDueWork();
    const summary = app.select(selectSummary, ids[1]);

    app.actions.recordReading(ids[0], { remaining: 1 });
    await runDueWork();

    expect(app.select(selectSummary, ids[1])).toBe(summary);
  });

  it('keeps a summary when a setting that it does not use changes', async () => {
    const { app, ids } = await startWithDeliveries(['Coffee']);
    const summary = app.select(selectSummary, ids[0]);

    app.actions.updateSettings({ digestEnabled: true });

    expect(app.select(selectSummary, ids[0])).toBe(summary);
  });

  it('keeps Today’s list through a sync that brings nothing', async () => {
    const app = await startTestServices();
    const summaries = app.select(selectTodaySummaries);

    await app.sync.syncNow();

    expect(app.select(selectTodaySummaries)).toBe(summaries);
  });
});

it('does not count a queued quiet check as a pending change', async () => {
  const app = await startTestServices();
  app.api.setOffline(true);

  await app.advanceTime(24 * 60 * 60 * 1000);

  expect(app.store.getState().outbox).toMatchObject([{ table: 'quietChecks' }]);
  expect(app.select(selectPendingChangeCount)).toBe(0);
});

it.each(Object.entries(selectors))('%s does not throw when signed out', async (_name, selector) => {
  const app = await startTestServices({ isSignedIn: false });

  expect(() => app.select(selector, createDelivery().id)).not.toThrow();
});
