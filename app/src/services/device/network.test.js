import { addNetworkStateListener } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

describe('subscribeToReconnect', () => {
  it.each([
    { situation: 'a connection', state: { isConnected: true }, expectedCallCount: 1 },
    { situation: 'a lost connection', state: { isConnected: false }, expectedCallCount: 0 },
    { situation: 'an undetermined state', state: { type: 'UNKNOWN' }, expectedCallCount: 0 },
  ])('reports $expectedCallCount reconnects for $situation', ({ state, expectedCallCount }) => {
    const listener = jest.fn();
    network.subscribeToReconnect(listener);
    const [nativeListener] = addNetworkStateListener.mock.lastCall;

    nativeListener(state);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('logs a failure of the native module instead of throwing it', () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const error = new Error('No connectivity service');
    addNetworkStateListener.mockImplementationOnce(() => {
      throw error;
    });

    const unsubscribe = network.subscribeToReconnect(jest.fn());
    unsubscribe();

    expect(warn).toHaveBeenCalledWith('Subscribing to the network state failed:', error);
  });

  it('removes the native listener on unsubscribe', () => {
    const remove = jest.fn();
    addNetworkStateListener.mockReturnValueOnce({ remove });
    const unsubscribe = network.subscribeToReconnect(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
