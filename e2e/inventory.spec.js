import { expect, scanBarcode, test, VIEWPORTS } from './support/fixtures';
import { clickButton, getVehicleRow, openVehicleTab } from './support/navigation';

const SMALL_TABLET_PORTRAIT = { width: 744, height: 1133 };
const SMALL_TABLET_LANDSCAPE = { width: 1133, height: 744 };

test('acceptance 1: an empty location shows the empty state and the scan button', async ({
  openApp,
}) => {
  const { page } = await openApp();

  await expect(page.getByText('No vehicles yet — scan a VIN to add one.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Scan VIN' })).toBeVisible();
});

test('one query matches the same model on the phone and on the server', async ({
  openApp,
  createVehicle,
}) => {
  for (const status of ['draft', 'sold']) {
    await createVehicle({ status });
    await createVehicle({ status, make: 'Ford', model: 'F-150' });
  }
  const { page } = await openApp();

  await page.getByRole('searchbox').fill('f150 FORD');
  await expect(page.getByTestId('vehicle-row')).toHaveText([/Ford F-150.*Draft/]);

  await page.getByRole('radio', { name: 'Sold' }).click();
  await expect(page.getByTestId('vehicle-row')).toHaveText([/Ford F-150.*Sold/]);
});

test('rotating a tablet keeps the open vehicle and its unsaved edits', async ({
  openApp,
  createVehicle,
}) => {
  const vehicle = await createVehicle();
  const { page } = await openApp({ viewport: SMALL_TABLET_LANDSCAPE });
  await openVehicleTab(page, vehicle, 'Specs');
  await page.getByLabel('Mileage').fill('40,000');

  await page.setViewportSize(SMALL_TABLET_PORTRAIT);
  await expect(getVehicleRow(page, vehicle)).toBeHidden();
  await expect(page.getByLabel('Mileage')).toHaveValue('40,000');

  await page.setViewportSize(SMALL_TABLET_LANDSCAPE);
  await clickButton(page, 'Save');
  await expect(getVehicleRow(page, vehicle)).toContainText('40,000 mi');
});

test('a draft scanned on a tablet opens beside the list', async ({ openApp }) => {
  const { page } = await openApp({ viewport: VIEWPORTS.tablet });

  await clickButton(page, 'Scan VIN');
  await scanBarcode(page, '1HGCM82633A004352');
  await page.getByLabel('Mileage').fill('12');
  await clickButton(page, 'Create draft');

  await expect(page.getByRole('button', { name: 'Take photos' })).toBeVisible();
  await expect(page.getByTestId('vehicle-row')).toBeVisible();
});
