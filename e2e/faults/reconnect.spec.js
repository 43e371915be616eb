import { expect, generateUnusedVin, test } from './fixtures';
import { expectDeviceToMatchServer } from './invariants';

const VEHICLE_COUNT = 2_000;
const BATCH_SIZE = 10;
const SPECS = { engine: '2.5L I4', drivetrain: 'AWD', transmission: 'Automatic', fuel: 'Gasoline' };

test('a reconnect with 10 changed vehicles among 2,000 receives under 30 KB', async ({
  user,
  location,
  createVehicle,
  startDevice,
}) => {
  test.slow();
  const vehicles = [];
  while (vehicles.length < VEHICLE_COUNT) {
    const vins = Array.from({ length: BATCH_SIZE }, generateUnusedVin);
    vehicles.push(...(await Promise.all(vins.map((vin) => createVehicle({ ...SPECS, vin })))));
  }
  const device = await startDevice(user);
  device.network.emit(false);
  for (const { id, version } of vehicles.slice(0, 10)) {
    await user.api.patch(`/vehicles/${id}`, { patch: { mileage: 1 }, baseVersion: version });
  }

  Object.assign(device, { receivedByteCount: 0, eventTypes: [] });
  device.network.emit(true);

  await expect.poll(() => device.eventTypes).toContain('subscribed');
  await expect(() => expectDeviceToMatchServer(device, location)).toPass();
  console.log(`Received ${device.receivedByteCount} bytes, before compression.`);
  expect(device.receivedByteCount).toBeLessThan(30_000);
});
