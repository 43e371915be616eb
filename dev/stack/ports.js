const { once } = require('node:events');
const net = require('node:net');

const CONNECT_TIMEOUT_MS = 10_000;

/** Resolves to `port` if it is free, or to any free port by default. Rejects if it is in use. */
async function findFreePort(port = 0) {
  const server = net.createServer().listen(port);
  await once(server, 'listening');
  const freePort = server.address().port;
  await once(server.close(), 'close');
  return freePort;
}

async function canConnect(host, port) {
  const socket = net.connect({ host, port, signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

module.exports = { canConnect, findFreePort };
