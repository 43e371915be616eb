import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("checks reachability against the app's own server", () => {
  createNetwork('https://lotside.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://lotside.example.com/healthz',
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
  });
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline %s', (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((handleState) => handleState(state));

  createNetwork('https://lotside.example.com').subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
