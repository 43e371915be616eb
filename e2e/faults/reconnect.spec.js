import { expect, test } from '../support/fixtures';
import { startSimulatedDevice } from './simulatedDevice';
import { expectDeviceToMatch, generateUniqueVins, listServerStock } from './support';

const VEHICLE_COUNT = 2_000;
const BATCH_SIZE = 10;

test('a reconnect with 10 changed vehicles among 2,000 receives under 30 KB', async ({
  user,
  location,
  createVehicle,
}) => {
  test.slow();
  const vins = generateUniqueVins(VEHICLE_COUNT);
  const vehicles = [];
  while (vins.length > 0) {
    const batch = vins.splice(0, BATCH_SIZE).map((vin) => createVehicle({ vin }));
    vehicles.push(...(await Promise.all(batch)));
  }
  const device = await startSimulatedDevice({ user });
  device.network.emit(false);
  for (const { id, version } of vehicles.slice(0, 10)) {
    await user.api.patch(`/vehicles/${id}`, { patch: { mileage: 1 }, baseVersion: version });
  }

  device.receivedByteCount = 0;
  device.network.emit(true);
  await device.getEngine().syncNow();

  expectDeviceToMatch(device, await listServerStock(user.api, location));
  console.log(`Received ${device.receivedByteCount} bytes, before compression.`);
  expect(device.receivedByteCount).toBeLessThan(30_000);
  await device.kill();
});
