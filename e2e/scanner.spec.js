import { writeBarcodeVideo } from './support/barcodeVideo';
import { expect, scanBarcode, test } from './support/fixtures';
import { clickButton } from './support/navigation';

const VIN = '1HGCM82633A004352';
const VIN_WITH_WRONG_CHECK_DIGIT = '1HGCM82643A004352';

async function listVins(user, location) {
  const { items } = await user.api.get(`/locations/${location.id}/vehicles`);
  return items.map((vehicle) => vehicle.vin);
}

for (const barcode of [
  { symbology: 'code39', payload: `I${VIN}` },
  { symbology: 'datamatrix', payload: VIN },
]) {
  test(`acceptance 2: scanning a ${barcode.symbology} image creates a draft`, async ({
    openApp,
  }) => {
    const cameraVideoPath = test.info().outputPath('label.mjpeg');
    await writeBarcodeVideo(cameraVideoPath, barcode);
    const { page } = await openApp({ cameraVideoPath });

    await clickButton(page, 'Scan VIN');
    await expect(page.getByLabel('Year', { exact: true })).toHaveValue('2003');
    await expect(page.getByLabel('Make', { exact: true })).toHaveValue('Honda');
    await expect(page.getByLabel('Model', { exact: true })).toHaveValue('Accord');
    await clickButton(page, 'Create draft');
    await expect(page.getByTestId('vehicle-status')).toBeVisible();
    await clickButton(page, 'Back');

    await expect(page.getByTestId('vehicle-row')).toHaveText([/2003 Honda Accord.*Draft/]);
  });
}

test('a decoded field that the user cleared stays empty', async ({ openApp, user, location }) => {
  const { page } = await openApp();
  await clickButton(page, 'Scan VIN');
  await scanBarcode(page, VIN);
  await expect(page.getByLabel('Trim', { exact: true })).toHaveValue('EX-V6');

  await page.getByLabel('Trim', { exact: true }).clear();
  await clickButton(page, 'Create draft');

  await expect
    .poll(() => user.api.get(`/locations/${location.id}/vehicles`))
    .toMatchObject({ items: [{ model: 'Accord', trim: null }] });
});

test('acceptance 3: a wrong check digit needs a confirmed override', async ({
  openApp,
  user,
  location,
}) => {
  const { page } = await openApp();
  await clickButton(page, 'Scan VIN');
  await clickButton(page, 'Type VIN');
  await page.getByLabel('VIN', { exact: true }).fill(VIN_WITH_WRONG_CHECK_DIGIT);
  await clickButton(page, 'Continue');

  await expect(page.getByText("This VIN's check digit doesn't match.")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create draft' })).toBeDisabled();

  await page.getByRole('switch', { name: 'Use this VIN anyway' }).click();
  await clickButton(page, 'Create draft');

  await expect.poll(() => listVins(user, location)).toEqual([VIN_WITH_WRONG_CHECK_DIGIT]);
});

test('acceptance 4: a duplicate VIN offers the existing vehicle', async ({
  openApp,
  createVehicle,
  user,
  location,
}) => {
  await createVehicle({ vin: VIN, listPrice: 18750 });
  const { page } = await openApp();

  await clickButton(page, 'Scan VIN');
  await scanBarcode(page, VIN);
  await clickButton(page, 'Open existing');

  await expect(page.getByTestId('vehicle-status')).toContainText('$18,750');
  expect(await listVins(user, location)).toEqual([VIN]);
});

test('a sold vehicle that returns in trade is restocked with a new stock date', async ({
  openApp,
  createVehicle,
}) => {
  await createVehicle({ vin: VIN, status: 'sold', stockDate: '2024-05-01' });
  const { page } = await openApp();

  await clickButton(page, 'Scan VIN');
  await scanBarcode(page, VIN);
  await clickButton(page, 'Restock as a draft');
  await expect(page.getByTestId('vehicle-status')).toBeVisible();
  await clickButton(page, 'Back');

  await expect(page.getByTestId('vehicle-row')).toHaveText([/· Today.*Draft/]);
});
