import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';

/**
 * Starts a dealer's website on loopback. It refuses a request that is not signed with the secret
 * from `setSecret`, and keeps each vehicle's event with the highest `changeSequence`.
 */
export async function startWebhookReceiver() {
  const eventsByVehicleId = new Map();
  let secret = null;

  function storeEvent(event) {
    const { vehicleId, changeSequence } = event.data;
    const storedSequence = eventsByVehicleId.get(vehicleId)?.data.changeSequence ?? 0;
    if (vehicleId && changeSequence > storedSequence) {
      eventsByVehicleId.set(vehicleId, { ...event, receivedAt: Date.now() });
    }
  }

  const server = createServer(async (request, response) => {
    try {
      storeEvent(new Webhook(secret).verify(await text(request), request.headers));
      response.writeHead(204).end();
    } catch {
      response.writeHead(401).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}/lotside`,
    setSecret: (value) => (secret = value),
    getEvent: (vehicleId) => eventsByVehicleId.get(vehicleId),
    close: () => server.close(),
  };
}
