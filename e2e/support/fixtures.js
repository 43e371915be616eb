import { test as base, expect, request } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import * as records from '../../dev/demo/records';
import { generateVin } from '../../dev/fakes/sampleBarcodes';
import { createApiClient } from '../../dev/stack/apiClient';
import { runServerCommand } from '../../dev/stack/server';
import { openDevice } from './device';

const PREVIEW_BUILD_TIMEOUT_MS = 900_000;

const DISPLAY_NAMES_BY_ROLE = {
  admin: 'Test Admin',
  sales_manager: 'Test Manager',
  inventory: 'Test Specialist',
};

const DEFAULT_LOCATION = { name: 'Northgate Motors', city: 'Austin', timezone: 'America/Chicago' };

const DEFAULT_VEHICLE = {
  year: 2021,
  make: 'Toyota',
  model: 'RAV4',
  trim: 'XLE',
  body: 'SUV',
  extColor: 'Blue',
  condition: 'used',
  mileage: 38210,
  listPrice: 25000,
};

/** All tests share one server. Each has its own location and users, so none sees another's data. */
export const test = base.extend({
  /** The role of the `user` fixture. Set it with `test.use({ role })`. */
  role: ['admin', { option: true }],

  previewUrl: [
    async ({}, use) => {
      const client = await request.newContext({ timeout: 0 });
      const response = await client.get(process.env.PREVIEW_URL);
      expect(response.ok(), await response.text()).toBe(true);
      await client.dispose();
      await use(process.env.PREVIEW_URL);
    },
    { scope: 'worker', timeout: PREVIEW_BUILD_TIMEOUT_MS },
  ],

  /** `api` has no session, and `runCommand(args, input)` runs `lotside`. */
  server: [
    ({}, use) =>
      use({
        url: process.env.PUBLIC_URL,
        api: createApiClient(process.env.PUBLIC_URL),
        runCommand: (args, input) => runServerCommand(process.env, args, input),
      }),
    { scope: 'worker' },
  ],

  /** The settings of the server on which the fixtures below create their records. */
  settings: ({}, use) => use(process.env),

  createLocation: ({ settings }, use) =>
    use((details) => records.createLocation(settings, { ...DEFAULT_LOCATION, ...details })),

  location: async ({ createLocation }, use) => use(await createLocation()),

  /** Resolves to `{id, email, displayName, password, token, api}`. */
  createUser: ({ settings, location }, use) =>
    use(async ({ role = 'admin', passkeyPromptDismissed = true, ...overrides } = {}) => {
      const user = await records.createUser(settings, {
        email: `${role}.${randomUUID().slice(0, 8)}@example.com`,
        displayName: DISPLAY_NAMES_BY_ROLE[role],
        password: 'end-to-end-password',
        memberships: [{ location, role }],
        ...overrides,
      });
      const session = await records.createSession(settings, user);
      await session.api.patch('/me', { passkeyPromptDismissed });
      return { ...user, ...session };
    }),

  admin: async ({ createUser }, use) => use(await createUser()),

  user: async ({ role, admin, createUser }, use) =>
    use(role === 'admin' ? admin : await createUser({ role })),

  /** Takes vehicle fields, `status`, `photoCount` and `createdBy`. The result also has `photos`. */
  createVehicle: ({ location, admin }, use) =>
    use(({ createdBy = admin, ...fields } = {}) =>
      records.createVehicle(createdBy.api, {
        ...DEFAULT_VEHICLE,
        locationId: location.id,
        vin: generateVin(),
        photoCount: ['published', 'sold'].includes(fields.status) ? 1 : 0,
        ...fields,
      }),
    ),

  /** Opens the app on a new device, signed in as `user` by default. See `openDevice`. */
  openApp: async ({ browser, previewUrl, user }, use) => {
    const devices = [];
    await use(async (options) => {
      const device = await openDevice(browser, previewUrl, { user, ...options });
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(devices.flatMap((device) => device.uncaughtErrors)).toEqual([]);
  },
});

export { expect, generateVin };
export { enrollMfa, generateMfaCode } from '../../dev/demo/records';
export { renderVehicleJpeg } from '../../dev/pictures/renderVehicleJpeg';
export { scanBarcode } from './device';
export { waitForMail } from './mailbox';
export { VIEWPORTS } from './viewports';
