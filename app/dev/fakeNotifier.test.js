import { createFakeNotifier } from './fakeNotifier';

describe('createFakeNotifier', () => {
  it('replaces a pending notification that has the same id', async () => {
    const notifier = createFakeNotifier();
    const fireAt = new Date('2027-03-06T09:00:00.000Z');
    await notifier.schedule('reminder-1', fireAt, 'Coffee', 'Old text', 'delivery-1');

    await notifier.schedule('reminder-1', fireAt, 'Coffee', 'New text', 'delivery-1');

    expect(await notifier.listPending()).toEqual([
      { id: 'reminder-1', fireAt, title: 'Coffee', body: 'New text' },
    ]);
  });

  it('does not prompt again after a denial', async () => {
    const notifier = createFakeNotifier();
    notifier.setPermission('denied');

    expect(await notifier.requestPermission()).toBe('denied');
  });

  it('delivers a cold start response to the first subscriber only', () => {
    const notifier = createFakeNotifier();
    const firstListener = jest.fn();
    const secondListener = jest.fn();
    notifier.emitResponse({ deliveryId: 'delivery-1', action: 'open' });

    notifier.subscribeToResponses(firstListener);
    notifier.subscribeToResponses(secondListener);

    expect(firstListener.mock.calls).toEqual([[{ deliveryId: 'delivery-1', action: 'open' }]]);
    expect(secondListener).not.toHaveBeenCalled();
  });
});
