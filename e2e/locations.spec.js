import { test as base, expect, VIEWPORTS } from './support/fixtures';
import { openVehicleTab, switchLocation } from './support/navigation';

const test = base.extend({
  /** A user who is an admin at `location`, which has a Toyota, and a specialist at one with a Honda. */
  group: async ({ location, createLocation, createUser, createVehicle }, use) => {
    const secondLocation = await createLocation({ name: 'Southside Auto', city: 'Waco' });
    const user = await createUser({
      memberships: [
        { location, role: 'admin' },
        { location: secondLocation, role: 'inventory' },
      ],
    });
    const firstVehicle = await createVehicle();
    await createVehicle({
      make: 'Honda',
      model: 'Civic',
      locationId: secondLocation.id,
      createdBy: user,
    });
    await use({ user, secondLocation, firstVehicle });
  },
});

test("acceptance 10: switching shows only the second store's vehicles, and one store has no switcher", async ({
  openApp,
  group,
}) => {
  const { page } = await openApp({ user: group.user });
  const { page: singleLocationPage } = await openApp();
  await expect(page.getByTestId('vehicle-row')).toHaveText([/Toyota RAV4/]);

  await switchLocation(page, group.secondLocation);

  await expect(page.getByTestId('vehicle-row')).toHaveText([/Honda Civic/]);
  await expect(singleLocationPage.getByText('Northgate Motors · Austin')).toBeVisible();
  await expect(singleLocationPage.getByRole('button', { name: 'Switch store' })).toHaveCount(0);
});

test('remembers the location across a restart', async ({ openApp, group }) => {
  const { page } = await openApp({ user: group.user });
  await switchLocation(page, group.secondLocation);
  await expect(page.getByText('Southside Auto · Waco')).toBeVisible();

  await page.reload();

  await expect(page.getByTestId('vehicle-row')).toHaveText([/Honda Civic/]);
});

test('the menu follows the role at the selected location', async ({ openApp, group }) => {
  const { page } = await openApp({ user: group.user, viewport: VIEWPORTS.tablet });
  await page.getByRole('menuitem', { name: 'Team' }).click();

  await switchLocation(page, group.secondLocation);

  await expect(page.getByTestId('vehicle-row')).toHaveText([/Honda Civic/]);
  await expect(page.getByRole('menuitem', { name: 'Team' })).toHaveCount(0);
});

test('a confirmed switch discards the open vehicle and its edits', async ({ openApp, group }) => {
  const { page } = await openApp({ user: group.user, viewport: VIEWPORTS.tablet });
  await openVehicleTab(page, group.firstVehicle, 'Pricing');
  await page.getByLabel('List price').fill('19,000');

  await switchLocation(page, group.secondLocation);
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByTestId('vehicle-row')).toHaveText([/Honda Civic/]);
  await expect(page.getByText('Toyota RAV4')).toHaveCount(0);
});
