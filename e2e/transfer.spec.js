import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';

import {
  test as base,
  expect,
  generateVin,
  renderVehicleJpeg,
  VIEWPORTS,
} from './support/fixtures';
import { clickButton, openDrawerDestination, switchLocation } from './support/navigation';

const BAD_CHECK_DIGIT_VIN = '1HGCM82643A004352';

const test = base.extend({
  /** Serves /car.jpg on loopback. It holds every response until `release()`. */
  photoHost: async ({}, use) => {
    const jpeg = await renderVehicleJpeg();
    let release;
    const released = new Promise((resolve) => (release = resolve));
    const server = createServer(async (request, response) => {
      await released;
      response.writeHead(request.url === '/car.jpg' ? 200 : 404).end(jpeg);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    await use({ url: `http://127.0.0.1:${server.address().port}`, release });
    server.close();
  },

  /** The app on the Import and export screen. */
  page: async ({ openApp }, use) => {
    const { page } = await openApp();
    await openDrawerDestination(page, 'Import and export');
    await use(page);
  },
});

async function chooseFile(page, ...lines) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose file');
  const file = { name: 'stock.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
  await (await fileChooser).setFiles(file);
}

async function exportFile(page) {
  const download = page.waitForEvent('download');
  await clickButton(page, 'Export CSV');
  return readFile(await (await download).path(), 'utf8');
}

function getVisibleVehicleRows(page) {
  return page.getByTestId('vehicle-row').filter({ visible: true });
}

test('the preview says what each row would do', async ({ page, createVehicle }) => {
  const repriced = await createVehicle({ listPrice: 25000 });
  const unchanged = await createVehicle({ listPrice: 18000 });

  await chooseFile(
    page,
    'VIN,Price',
    `${generateVin()},"$31,500"`,
    `${repriced.vin},24500`,
    `${unchanged.vin},18000`,
    `${generateVin()},19000 CAD`,
  );

  await expect(page.getByTestId('import-row')).toHaveText([
    /2021 Toyota RAV4.*New.*Row 2 · \$31,500/,
    /Changed.*Row 3.*Changes: List price/,
    /Unchanged.*Row 4/,
    /Skipped.*Row 5.*Price: “19000 CAD” isn't in US dollars\./,
  ]);
});

test('an import takes prices from the column that the admin chose', async ({ page }) => {
  await chooseFile(page, 'VIN,Price,Price alt.', `${generateVin()},27148,29235`);
  await clickButton(page, 'List price column, Price');
  await page.getByRole('radio', { name: 'Price alt.' }).click();

  await clickButton(page, 'Import 1 vehicle');
  await clickButton(page, 'View inventory');

  await expect(getVisibleVehicleRows(page)).toHaveText([/\$29,235/]);
});

test('the override admits a VIN that fails the check digit', async ({ page }) => {
  await chooseFile(page, 'VIN', BAD_CHECK_DIGIT_VIN);
  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();

  await page.getByRole('switch', { name: 'Allow failed check digits' }).click();

  await expect(page.getByRole('button', { name: 'Import 1 vehicle' })).toBeEnabled();
});

test('a file with no VIN column gets a message', async ({ page }) => {
  await chooseFile(page, 'Stock,Price', 'A100,25000');

  await expect(page.getByRole('alert')).toContainText('No VIN column was found.');
});

test('an import shows its progress until the photos have arrived', async ({ page, photoHost }) => {
  await chooseFile(page, 'VIN,Photos', `${generateVin()},${photoHost.url}/car.jpg`);
  await clickButton(page, 'Import 1 vehicle');
  await expect(page.getByText('Getting photos')).toBeVisible();

  photoHost.release();

  await expect(page.getByText('Import finished')).toBeVisible();
  await clickButton(page, 'View inventory');
  await expect(getVisibleVehicleRows(page).locator('img')).toBeVisible();
});

test('a failed photo is listed with its cause', async ({ page, photoHost }) => {
  photoHost.release();
  await chooseFile(page, 'VIN,Photos', `${generateVin()},${photoHost.url}/missing.jpg`);

  await clickButton(page, 'Import 1 vehicle');

  await expect(page.getByText("The photo's server answered with error 404.")).toBeVisible();
});

test('an export previews as unchanged', async ({ page, createVehicle }) => {
  await createVehicle({ status: 'published', description: '- 18" wheels,\n- Café seats' });

  await chooseFile(page, await exportFile(page));

  await expect(page.getByTestId('import-row')).toHaveText([/Unchanged/]);
});

test('switching stores discards the file under review', async ({
  openApp,
  location,
  createLocation,
  createUser,
}) => {
  const secondLocation = await createLocation({ name: 'Riverside Auto' });
  const memberships = [location, secondLocation].map((each) => ({ location: each, role: 'admin' }));
  const user = await createUser({ memberships });
  const { page } = await openApp({ user, viewport: VIEWPORTS.tablet });
  await page.getByRole('menuitem', { name: 'Import and export' }).click();
  await chooseFile(page, 'VIN', generateVin());
  await expect(page.getByTestId('import-row')).toBeVisible();

  await page.getByRole('menuitem', { name: 'Inventory' }).click();
  await switchLocation(page, secondLocation);
  await page.getByRole('menuitem', { name: 'Import and export' }).click();

  await expect(page.getByRole('button', { name: 'Choose file' })).toBeVisible();
});

test.describe('with the inventory role', () => {
  test.use({ role: 'inventory' });

  test('an export has no dealer cost', async ({ page, createVehicle }) => {
    await createVehicle({ listPrice: 25000, dealerCost: 21750 });

    const actual = await exportFile(page);

    expect(actual).toContain('25000.00');
    expect(actual).not.toMatch(/Cost|21750\.00/);
  });

  test('the screen offers no import', async ({ page }) => {
    await expect(page.getByRole('button', { name: /Choose file|Export CSV/ })).toHaveText([
      'Export CSV',
    ]);
  });
});
