import { AppState } from 'react-native';

import { appState } from './appState';

/** Returns what a subscriber receives while the app passes through `states`. */
function recordTransitions([initialState, ...states]) {
  const transitions = [];
  AppState.currentState = initialState;
  appState.subscribe((isForeground) => transitions.push(isForeground));
  const [, nativeListener] = AppState.addEventListener.mock.lastCall;
  states.forEach((state) => nativeListener(state));
  return transitions;
}

describe('isForeground', () => {
  it.each([
    [true, 'active'],
    [true, 'inactive'],
    [true, 'unknown'],
    [false, 'background'],
  ])('returns %s in the %s state', (expected, state) => {
    AppState.currentState = state;

    expect(appState.isForeground()).toBe(expected);
  });

  it('returns true when the native module reports no state', () => {
    AppState.currentState = null;

    expect(appState.isForeground()).toBe(true);
  });
});

describe('subscribe', () => {
  it('reports each transition between foreground and background once', () => {
    const states = ['active', 'inactive', 'background', 'inactive', 'active'];

    expect(recordTransitions(states)).toEqual([false, true]);
  });

  it('reports nothing while a system dialog covers the app', () => {
    expect(recordTransitions(['active', 'inactive', 'active'])).toEqual([]);
  });

  it('reports the foreground after a background launch', () => {
    expect(recordTransitions(['background', 'active'])).toEqual([true]);
  });

  it('removes the native listener on unsubscribe', () => {
    const remove = jest.fn();
    AppState.addEventListener.mockReturnValueOnce({ remove });
    const unsubscribe = appState.subscribe(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
