import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState, NativeModules } from 'react-native';

import { createNetwork } from './network';

// NetInfo's real JavaScript runs here, over jest-expo's mock of its native module.
const { getCurrentState } = NativeModules.RNCNetInfo;

async function subscribeWithNativeState(nativeState) {
  getCurrentState.mockResolvedValue(nativeState);
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  await flushPromises();
  return listener;
}

test('sends no reachability request', async () => {
  global.fetch = jest.fn();

  await subscribeWithNativeState({ isConnected: true });

  expect(global.fetch).not.toHaveBeenCalled();
});

test.each([
  ['a network', { isConnected: true }, true],
  ['a network with no internet access', { isConnected: true, isInternetReachable: false }, true],
  ['an unknown state', { isConnected: null }, true],
  ['airplane mode', { isConnected: false }, false],
])('reports %s, %j, as %s', async (_, nativeState, expected) => {
  const listener = await subscribeWithNativeState(nativeState);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('reports a network that returned while the app was in the background', async () => {
  const listener = await subscribeWithNativeState({ isConnected: false });
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState('background');
  getCurrentState.mockResolvedValue({ isConnected: true });

  emitAppState('active');
  await flushPromises();

  expect(listener).toHaveBeenLastCalledWith(true);
});
