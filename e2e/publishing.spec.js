import { expect, scanBarcode, test } from './support/fixtures';
import { clickButton, getVehicleRow } from './support/navigation';

const VIN = '1HGCM82633A004352';

test.use({ role: 'inventory' });

async function takePhotos(page, photoCount) {
  await clickButton(page, 'Take photos');
  for (let takenCount = 1; takenCount <= photoCount; takenCount += 1) {
    await clickButton(page, 'Shutter');
    await expect(page.getByText(`${takenCount} of 60`).filter({ visible: true })).toBeVisible();
  }
  await clickButton(page, 'Done');
}

async function tapAndType(page, label, text) {
  await page.getByLabel(label).click();
  await page.keyboard.type(text);
}

async function scanAndPublish(page, { photoCount }) {
  await clickButton(page, 'Scan VIN');
  await scanBarcode(page, VIN);
  await tapAndType(page, 'Mileage', '38,210');
  await tapAndType(page, 'List price', '$8,995');
  await clickButton(page, 'Create draft');
  await takePhotos(page, photoCount);
  await clickButton(page, 'Publish');
  await expect(page.getByTestId('vehicle-status')).toContainText('Published');
}

test('acceptance 5: publishing is blocked until a photo is uploaded', async ({
  openApp,
  createVehicle,
}) => {
  const vehicle = await createVehicle();
  const { page } = await openApp();
  await getVehicleRow(page, vehicle).click();

  await clickButton(page, 'Publish');
  await expect(page.getByRole('dialog')).toContainText('Add a photo before publishing.');

  await clickButton(page, 'Go to Photos');
  await takePhotos(page, 1);
  await clickButton(page, 'Publish');

  await expect(page.getByTestId('vehicle-status')).toContainText('Published');
});

test('a specialist signs in and takes a scanned VIN to the public route', async ({
  openApp,
  user,
  location,
  server,
}) => {
  const { page } = await openApp({ user: null });
  await page.getByLabel('Email').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await clickButton(page, 'Sign in');

  await scanAndPublish(page, { photoCount: 2 });

  const { items } = await server.api.get(`/public/locations/${location.id}/vehicles`);
  expect(items).toMatchObject([
    { vin: VIN, year: 2003, make: 'Honda', model: 'Accord', mileage: 38210, totalPrice: 8995 },
  ]);
  expect(items[0].photos).toHaveLength(2);
});

test('scan to Published takes 7 taps plus one a photo', async ({ openApp }) => {
  const photoCount = 2;
  // A real camera reads the barcode by itself, but the fake one has a button.
  const fakeCameraTapCount = 1;
  const { page } = await openApp();
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });

  await scanAndPublish(page, { photoCount });

  const tapCount = await page.evaluate(() => window.tapCount);
  expect(tapCount - fakeCameraTapCount - photoCount).toBe(7);
});
