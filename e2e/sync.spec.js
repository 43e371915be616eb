import { expect, generateVin, scanBarcode, test } from './support/fixtures';
import { clickButton, getVehicleRow, openVehicleTab } from './support/navigation';

const getField = (page, label) => page.getByRole('textbox', { name: label, exact: true });
const getQueuedBadge = (page) => page.getByTestId('vehicle-status').getByText('Queued');
const getOfflineBanner = (page) =>
  page.getByText(/Offline · Last synced/).filter({ visible: true });

async function saveMileage(page, mileage) {
  await getField(page, 'Mileage').fill(mileage);
  await clickButton(page, 'Save');
}

function searchStock(page, query) {
  return page.getByPlaceholder('Stock number, VIN, make or model').fill(query);
}

/** The cache is written shortly after the list appears, and its manifest is the last file. */
function waitForStoredStock(page) {
  const readStorage = async () =>
    JSON.stringify(await page.context().storageState({ indexedDB: true }));
  return expect.poll(readStorage).toContain('.manifest.json');
}

function pollVehicle(api, vehicle) {
  return expect.poll(() => api.get(`/vehicles/${vehicle.id}`));
}

async function createDraftWithTwoPhotos(page, vin) {
  await clickButton(page, 'Scan VIN');
  await scanBarcode(page, vin);
  await getField(page, 'Mileage').fill('500');
  await clickButton(page, 'Create draft');
  await clickButton(page, 'Take photos');
  await clickButton(page, 'Shutter');
  await clickButton(page, 'Shutter');
  await clickButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'Photo 2, waiting' })).toBeVisible();
}

test('acceptance 11: an offline edit is marked queued, and syncs on reconnect', async ({
  openApp,
  createVehicle,
  admin,
}) => {
  const vehicle = await createVehicle();
  const { page, goOffline, goOnline } = await openApp();
  await openVehicleTab(page, vehicle, 'Specs');
  await goOffline();

  await saveMileage(page, '40,000');
  await expect(getQueuedBadge(page)).toBeVisible();
  await pollVehicle(admin.api, vehicle).toMatchObject({ mileage: 38210 });

  await goOnline();
  await expect(getQueuedBadge(page)).toBeHidden();
  await pollVehicle(admin.api, vehicle).toMatchObject({ mileage: 40000, version: 2 });
});

test('a cold start with no signal opens search, detail and payments', async ({
  openApp,
  createVehicle,
}) => {
  const toyota = await createVehicle();
  const honda = await createVehicle({ make: 'Honda', model: 'Civic', listPrice: 20000 });
  const { page, goOffline } = await openApp();
  await waitForStoredStock(page);
  await goOffline();

  await page.reload();

  await expect(getOfflineBanner(page)).toBeVisible();
  await searchStock(page, 'civic');
  await expect(getVehicleRow(page, toyota)).toBeHidden();
  await openVehicleTab(page, honda, 'Payments');
  await expect(page.getByText('$396.02').first()).toBeVisible();
});

test('cold start, search, save and estimate wait for no request', async ({
  openApp,
  createVehicle,
}) => {
  const toyota = await createVehicle();
  const honda = await createVehicle({ make: 'Honda', model: 'Civic', listPrice: 20000 });
  const { page, stallNetwork } = await openApp();
  await waitForStoredStock(page);
  stallNetwork();
  // Without its timeout, a stalled request never ends, so a step that awaited one would fail.
  await page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }),
  );

  await page.reload();

  await searchStock(page, 'civic');
  await expect(getVehicleRow(page, toyota)).toBeHidden();
  await openVehicleTab(page, honda, 'Specs');
  await saveMileage(page, '40000');
  await expect(getQueuedBadge(page)).toBeVisible();
  await page.getByRole('tab', { name: 'Payments' }).click();
  await expect(page.getByText('$396.02').first()).toBeVisible();
});

test('a connection that hangs counts as offline', async ({ openApp, createVehicle }) => {
  const vehicle = await createVehicle();
  const { page, stallNetwork } = await openApp();
  await openVehicleTab(page, vehicle, 'Specs');
  stallNetwork();

  await saveMileage(page, '40000');

  await expect(getQueuedBadge(page)).toBeVisible();
  await expect(getOfflineBanner(page)).toBeVisible({ timeout: 60_000 });
});

test('an offline draft with photos survives a restart and is decoded on reconnect', async ({
  openApp,
  admin,
  location,
}) => {
  const { page, goOffline, goOnline } = await openApp();
  await expect(page.getByText('No vehicles yet')).toBeVisible();
  await goOffline();
  await createDraftWithTwoPhotos(page, '1HGCM82633A004352');
  await page.reload();
  await expect(page.getByTestId('vehicle-row')).toContainText('Queued');

  await goOnline();

  await expect(page.getByTestId('vehicle-row')).toContainText('2003 Honda Accord');
  await expect(page.getByTestId('vehicle-row')).not.toContainText('Queued');
  const { items } = await admin.api.get(`/locations/${location.id}/vehicles`);
  expect(items).toMatchObject([{ mileage: 500, photoCount: 2 }]);
});

test('an offline draft moves to the vehicle that a colleague created with its VIN', async ({
  openApp,
  createVehicle,
  admin,
}) => {
  const vin = generateVin();
  const { page, goOffline, goOnline } = await openApp();
  await expect(page.getByText('No vehicles yet')).toBeVisible();
  await goOffline();
  await createDraftWithTwoPhotos(page, vin);
  const existingVehicle = await createVehicle({ vin, mileage: null, photoCount: 1 });

  await goOnline();
  await clickButton(page, 'Move my work');

  await pollVehicle(admin.api, existingVehicle).toMatchObject({ mileage: 500, photoCount: 3 });
  await expect(page.getByTestId('vehicle-row')).toHaveCount(1);
});

test('an expired session returns to sign-in and keeps the outbox', async ({
  openApp,
  createUser,
  createVehicle,
  admin,
}) => {
  const vehicle = await createVehicle();
  const user = await createUser({ role: 'inventory' });
  const { page, goOffline, goOnline } = await openApp({ user });
  await openVehicleTab(page, vehicle, 'Specs');
  await goOffline();
  await saveMileage(page, '40000');
  await expect(getQueuedBadge(page)).toBeVisible();

  await user.api.post('/auth/logout');
  await goOnline();
  await getField(page, 'Email').fill(user.email);
  await getField(page, 'Password').fill(user.password);
  await clickButton(page, 'Sign in');

  await pollVehicle(admin.api, vehicle).toMatchObject({ mileage: 40000 });
});

test.describe('on two devices', () => {
  async function openSpecsOnTwoDevices({ openApp, createUser, createVehicle }) {
    const vehicle = await createVehicle();
    const mine = await openApp();
    const theirs = await openApp({ user: await createUser({ role: 'sales_manager' }) });
    await openVehicleTab(mine.page, vehicle, 'Specs');
    await openVehicleTab(theirs.page, vehicle, 'Specs');
    return { vehicle, mine, theirs };
  }

  test('a change appears live', async ({ openApp, createUser, createVehicle }) => {
    const { mine, theirs } = await openSpecsOnTwoDevices({ openApp, createUser, createVehicle });

    await saveMileage(theirs.page, '50000');

    await expect(getField(mine.page, 'Mileage')).toHaveValue('50,000');
  });

  test('a live change does not overwrite what is being typed', async ({
    openApp,
    createUser,
    createVehicle,
  }) => {
    const { mine, theirs } = await openSpecsOnTwoDevices({ openApp, createUser, createVehicle });
    await getField(mine.page, 'Mileage').fill('400');

    await getField(theirs.page, 'Model').fill('Highlander');
    await saveMileage(theirs.page, '50000');

    await expect(mine.page.getByRole('heading', { name: /Highlander/ })).toBeVisible();
    await expect(getField(mine.page, 'Mileage')).toHaveValue('400');
  });

  for (const [choice, expectedMileage, expectedText] of [
    ['Keep mine', 40000, '40,000'],
    ['Take theirs', 50000, '50,000'],
  ]) {
    test(`a conflict is resolved with "${choice}"`, async ({
      openApp,
      createUser,
      createVehicle,
      admin,
    }) => {
      const { vehicle, mine, theirs } = await openSpecsOnTwoDevices({
        openApp,
        createUser,
        createVehicle,
      });
      await mine.goOffline();
      await saveMileage(mine.page, '40000');
      await saveMileage(theirs.page, '50000');
      await pollVehicle(admin.api, vehicle).toMatchObject({ mileage: 50000 });

      await mine.goOnline();
      await expect(
        mine.page.getByRole('radio', { name: '50,000 mi, by Test Manager' }),
      ).toBeVisible();
      await mine.page.getByRole('radio', { name: choice }).click();
      await clickButton(mine.page, 'Save choices');

      await pollVehicle(admin.api, vehicle).toMatchObject({ mileage: expectedMileage });
      await expect(getField(mine.page, 'Mileage')).toHaveValue(expectedText);
      await expect(getField(theirs.page, 'Mileage')).toHaveValue(expectedText);
    });
  }
});
