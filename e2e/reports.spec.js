import { expect, test } from './support/fixtures';
import { clickButton, openDrawerDestination } from './support/navigation';

test('a dashboard tile opens the vehicles that it counts', async ({ openApp, createVehicle }) => {
  await createVehicle({ status: 'published' });
  await createVehicle({ make: 'Honda', model: 'Civic' });
  const { page } = await openApp();
  await openDrawerDestination(page, 'Dashboard');

  await clickButton(page, 'Needs photos, 1 vehicle');

  await expect(page.getByTestId('vehicle-row').filter({ visible: true })).toHaveText([
    /Honda Civic/,
  ]);
});

test('the dashboard counts a vehicle that another device publishes', async ({
  openApp,
  createVehicle,
}) => {
  await createVehicle();
  const { page } = await openApp();
  await openDrawerDestination(page, 'Dashboard');
  await expect(page.getByRole('button', { name: 'Published, 0 vehicles' })).toBeVisible();

  await createVehicle({ status: 'published' });

  await expect(page.getByRole('button', { name: 'Published, 1 vehicle' })).toBeVisible();
});

for (const [role, expectedLines] of [
  ['sales_manager', ['Dealer cost $24,000 → $23,500', 'List price $27,450 → $26,900']],
  ['inventory', ['List price $27,450 → $26,900']],
]) {
  test(`Activity shows the ${role} role the price changes that it may see`, async ({
    openApp,
    admin,
    createUser,
    createVehicle,
  }) => {
    const vehicle = await createVehicle({ listPrice: 27450, dealerCost: 24000 });
    await admin.api.patch(`/vehicles/${vehicle.id}`, {
      patch: { listPrice: 26900, dealerCost: 23500 },
      baseVersion: vehicle.version,
    });
    const { page } = await openApp({ user: await createUser({ role }) });

    await openDrawerDestination(page, 'Activity');

    await expect
      .poll(async () => (await page.getByText('→').allTextContents()).sort())
      .toEqual(expectedLines);
  });
}
