import { createFakeApi } from '../../test/fakeApi';
import { createRealtimeClient } from './realtime';

jest.useFakeTimers();

function connectClient() {
  const { sockets, createSocket } = createFakeApi();
  const onClose = jest.fn();
  const realtime = createRealtimeClient({
    url: 'wss://lotside.example.com/ws',
    token: 'token-1',
    createSocket,
    getRetryDelay: (failureCount) => 1_000 * 2 ** failureCount,
    onMessage: jest.fn(),
    onClose,
  });
  realtime.subscribeToLocation('location-1');
  realtime.openSocket();
  sockets[0].emitOpen();
  return { realtime, sockets, onClose };
}

test('authenticates and then subscribes', () => {
  const { sockets } = connectClient();

  expect(sockets[0].sentMessages).toEqual([
    { type: 'authenticate', token: 'token-1' },
    { type: 'subscribe', locationId: 'location-1' },
  ]);
});

test('subscribes to another location on the open socket', () => {
  const { realtime, sockets } = connectClient();

  realtime.subscribeToLocation('location-2');

  expect(sockets[0].sentMessages.at(-1)).toEqual({ type: 'subscribe', locationId: 'location-2' });
});

test('reports the close code', () => {
  const { sockets, onClose } = connectClient();

  sockets[0].emitClose(4401);

  expect(onClose).toHaveBeenCalledWith(4401);
});

test('reconnects with a growing delay', () => {
  const { sockets } = connectClient();
  sockets[0].emitClose(1006);
  jest.advanceTimersByTime(1_000);

  sockets[1].emitClose(1006);

  jest.advanceTimersByTime(1_999);
  expect(sockets).toHaveLength(2);
  jest.advanceTimersByTime(1);
  expect(sockets).toHaveLength(3);
});

test('replaces a socket that is silent for 25 seconds', () => {
  const { sockets } = connectClient();

  jest.advanceTimersByTime(26_000);

  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test('keeps a socket that receives heartbeats', () => {
  const { sockets } = connectClient();

  jest.advanceTimersByTime(20_000);
  sockets[0].emitMessage({ type: 'heartbeat' });
  jest.advanceTimersByTime(20_000);

  expect(sockets[0].isClosed).toBe(false);
});

test('does not reconnect after closeSocket', () => {
  const { realtime, sockets } = connectClient();
  sockets[0].emitClose(1006);

  realtime.closeSocket();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
