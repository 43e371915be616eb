import { createStatusEmitter } from '../../test/memoryStores';
import { createConnectivity } from './connectivity';

jest.useFakeTimers();

function startConnectivity() {
  const network = createStatusEmitter();
  const server = { isReachable: false };
  const sendProbe = jest.fn(async () => connectivity.setServerReachable(server.isReachable));
  const connectivity = createConnectivity({ network, sendProbe, getRetryDelay: () => 1_000 });
  connectivity.start();
  return { connectivity, network, server, sendProbe };
}

test('is offline when the OS reports no network', () => {
  const { connectivity, network } = startConnectivity();

  network.emit(false);

  expect(connectivity.isOnline()).toBe(false);
});

test('is offline when the OS reports a network and a request gets no response', () => {
  const { connectivity } = startConnectivity();

  connectivity.setServerReachable(false);

  expect(connectivity.isOnline()).toBe(false);
});

test('probes an unreachable server until it responds', async () => {
  const { connectivity, server, sendProbe } = startConnectivity();
  connectivity.setServerReachable(false);
  await jest.advanceTimersByTimeAsync(2_000);

  server.isReachable = true;
  await jest.advanceTimersByTimeAsync(10_000);

  expect(connectivity.isOnline()).toBe(true);
  expect(sendProbe).toHaveBeenCalledTimes(3);
});

test('sends no probe without a network', async () => {
  const { connectivity, network, sendProbe } = startConnectivity();
  connectivity.setServerReachable(false);

  network.emit(false);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(sendProbe).not.toHaveBeenCalled();
});

test('probes at once when the network returns', () => {
  const { connectivity, network, sendProbe } = startConnectivity();
  network.emit(false);
  connectivity.setServerReachable(false);

  network.emit(true);

  expect(sendProbe).toHaveBeenCalledTimes(1);
});
