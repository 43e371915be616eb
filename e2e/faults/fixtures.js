import { test as base, expect, generateVin } from '../support/fixtures';
import { startSimulatedDevice } from './simulatedDevice';
import { startStack } from './stack';

const ROLES = ['admin', 'sales_manager', 'inventory'];
const usedVins = new Set();

/** Each test has its own `stack`, so a fault never reaches a process that the test did not start. */
export const test = base.extend({
  stack: async ({}, use, testInfo) => {
    const stack = await startStack(testInfo.outputPath('stack.log'));
    await use(stack);
    await stack.stop();
  },

  settings: ({ stack }, use) => use(stack.settings),

  /** Takes a user, and resolves to a signed-in simulated device that has loaded the stock. */
  startDevice: async ({ settings }, use) => {
    const devices = [];
    await use(async (user) => {
      const device = await startSimulatedDevice(settings, user);
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.kill()));
  },

  /** One device for each of ROLES, in that order. */
  devices: async ({ createUser, startDevice }, use) =>
    use(await Promise.all(ROLES.map(async (role) => startDevice(await createUser({ role }))))),
});

/** A long run draws enough random VINs for two to collide. */
export function generateUnusedVin() {
  const vin = generateVin();
  if (usedVins.has(vin)) {
    return generateUnusedVin();
  }
  usedVins.add(vin);
  return vin;
}

export function pollFrequently(getValue) {
  return expect.poll(getValue, { intervals: [100], timeout: 120_000 });
}

export { expect };
