import { buildFinanceSettings } from '../test/builders';
import { expect, test, VIEWPORTS } from './support/fixtures';
import { clickButton, openVehicleTab } from './support/navigation';

const PRICE_ERROR = 'The special must be below the list price.';
const DISCLAIMER_ERROR = 'A special needs a disclaimer.';

test('acceptance 7: a special must be below the list price and have a disclaimer', async ({
  openApp,
  createVehicle,
  admin,
  location,
}) => {
  const disclaimer = await admin.api.post(`/locations/${location.id}/disclaimers`, {
    title: 'Dealer financing',
    text: 'Price requires dealer financing.',
  });
  const vehicle = await createVehicle({ listPrice: 25000 });
  const loadVehicle = () => admin.api.get(`/vehicles/${vehicle.id}`);
  const { page } = await openApp();
  await openVehicleTab(page, vehicle, 'Pricing');

  await page.getByLabel('Special price').fill('26,000');
  await clickButton(page, 'Save');
  await expect(page.getByText(PRICE_ERROR)).toBeVisible();

  await page.getByLabel('Special price').fill('24,000');
  await clickButton(page, 'Save');
  await expect(page.getByText(PRICE_ERROR)).toBeHidden();
  await expect(page.getByText(DISCLAIMER_ERROR)).toBeVisible();
  expect((await loadVehicle()).specialPrice).toBeNull();

  await clickButton(page, 'Disclaimers');
  await page.getByRole('checkbox', { name: 'Dealer financing' }).click();
  await clickButton(page, 'Done');
  await clickButton(page, 'Save');
  await expect
    .poll(loadVehicle)
    .toMatchObject({ specialPrice: 24000, disclaimerIds: [disclaimer.id] });
});

test('a refused save scrolls to the disclaimer picker', async ({ openApp, createVehicle }) => {
  const vehicle = await createVehicle();
  const { page } = await openApp({ viewport: VIEWPORTS.smallPhone });
  await openVehicleTab(page, vehicle, 'Pricing');
  await page.getByLabel('Special price').fill('24,000');
  await page.getByLabel('MSRP').fill('27,000');

  await clickButton(page, 'Save');

  await expect(page.getByText(DISCLAIMER_ERROR)).toBeInViewport();
});

test('acceptance 8: $20,000 at 6% for 60 months is $386.66', async ({
  openApp,
  createVehicle,
  admin,
  location,
}) => {
  await admin.api.put(`/locations/${location.id}/finance-settings`, {
    taxRatePct: 0,
    financeSettings: buildFinanceSettings({ docFee: 0, defaultAprPct: 6, defaultTermMonths: 60 }),
  });
  const vehicle = await createVehicle({ listPrice: 20000 });
  const { page } = await openApp();

  await openVehicleTab(page, vehicle, 'Payments');

  await expect(page.getByTestId('payment-summary')).toContainText('$386.66');
});

test('acceptance 9: the inventory role has no dealer cost field', async ({
  openApp,
  createUser,
  createVehicle,
}) => {
  const vehicle = await createVehicle({ dealerCost: 21500 });
  const { page } = await openApp({ user: await createUser({ role: 'inventory' }) });

  await openVehicleTab(page, vehicle, 'Pricing');

  await expect(page.getByLabel('List price')).toHaveValue('$25,000');
  await expect(page.getByLabel('Dealer cost')).toHaveCount(0);
});
