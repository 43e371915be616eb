import { once } from 'node:events';
import net from 'node:net';

/**
 * Starts a TCP proxy that forwards each new connection to the loopback port `getServerPort()`. In
 * mode 'offline' it resets every connection. In mode 'stalled' it keeps connections open and
 * discards their data.
 */
export async function startNetworkProxy(getServerPort) {
  const sockets = new Set();
  let mode = 'online';

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('data', (chunk) => mode === 'online' && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  function setMode(nextMode) {
    mode = nextMode;
    if (mode !== 'stalled') {
      sockets.forEach((socket) => socket.destroy());
    }
  }

  const proxy = net.createServer({ noDelay: true }, (client) => {
    if (mode === 'offline') {
      client.destroy();
      return;
    }
    const upstream = net.connect({ host: '127.0.0.1', port: getServerPort(), noDelay: true });
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    setMode,
    close() {
      setMode('offline');
      proxy.close();
    },
  };
}
