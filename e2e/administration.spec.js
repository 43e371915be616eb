import { randomUUID } from 'node:crypto';

import { expect, test, waitForMail } from './support/fixtures';
import { clickButton, openDrawerDestination, openVehicleTab } from './support/navigation';
import { expectInventory, openSetting, openTab, submitPassword } from './support/signIn';

test('an invited person joins through the mailed link with the chosen role', async ({
  openApp,
  page: browserPage,
}) => {
  const invitee = { email: `${randomUUID()}@example.com`, password: 'invitee-password' };
  const { page: adminPhone } = await openApp();
  await openDrawerDestination(adminPhone, 'Team');
  await clickButton(adminPhone, 'Invite someone');
  await adminPhone.getByLabel('Their email').fill(invitee.email);
  await adminPhone.getByRole('radio', { name: 'Sales manager' }).click();
  await clickButton(adminPhone, 'Send invitation');

  const { link } = await waitForMail(invitee.email, /Join Northgate Motors/);
  await browserPage.goto(link);
  await browserPage.getByLabel('Your name').fill('Invited Manager');
  await browserPage.getByLabel('New password').fill(invitee.password);
  await clickButton(browserPage, 'Accept invitation');
  await expect(browserPage.getByRole('heading')).toHaveText('Welcome to Northgate Motors');
  const { page } = await openApp({ user: null });
  await submitPassword(page, invitee);
  await clickButton(page, 'Not now');
  await openTab(page, 'Settings');

  await expect(page.getByText('Sales managerYour role at Northgate Motors')).toBeVisible();
});

test('an open Team screen shows a new member', async ({ openApp, createUser }) => {
  const { page } = await openApp();
  await openDrawerDestination(page, 'Team');
  await expect(page.getByText('1 member')).toBeVisible();

  await createUser({ role: 'inventory' });

  await expect(page.getByText('Test Specialist')).toBeVisible();
});

test("removing a member closes the store on that member's phone", async ({
  openApp,
  createUser,
}) => {
  const { page: memberPhone } = await openApp({ user: await createUser({ role: 'inventory' }) });
  await expectInventory(memberPhone);
  const { page } = await openApp();
  await openDrawerDestination(page, 'Team');

  await page.getByRole('button', { name: 'Test Specialist' }).click();
  await clickButton(page, 'Remove');
  await clickButton(page.getByRole('dialog', { name: 'Remove Test Specialist?' }), 'Remove');

  await expect(memberPhone.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test("a finance change reaches another phone's open estimate", async ({
  openApp,
  createUser,
  createVehicle,
}) => {
  const vehicle = await createVehicle({ listPrice: 20000 });
  const { page: managerPhone } = await openApp({
    user: await createUser({ role: 'sales_manager' }),
  });
  await openVehicleTab(managerPhone, vehicle, 'Payments');
  await expect(managerPhone.getByTestId('payment-summary')).toContainText('$396.02');
  const { page } = await openApp();

  await openSetting(page, 'Finance defaults');
  await page.getByLabel('Default APR').fill('6');
  await clickButton(page, 'Save');

  await expect(managerPhone.getByTestId('payment-summary')).toContainText('$386.66');
});

test('a field that the server refuses scrolls into view', async ({ openApp }) => {
  const { page } = await openApp();
  await openSetting(page, 'Store details');
  const urlField = page.getByLabel("Your website's vehicle page");
  await urlField.fill('https://example.com/no-placeholder');
  await page.getByLabel('Store name').click();
  await expect(urlField).not.toBeInViewport();

  await clickButton(page, 'Save');

  await expect(page.getByText('Start the address with https://')).toBeInViewport();
});

test("a new item badges the What's New tab until it is opened", async ({
  openApp,
  server,
  user,
}) => {
  await user.api.post('/feed/read');
  const { page } = await openApp();
  await expectInventory(page);
  const badge = page.getByRole('tab', { name: "What's New" }).getByText('1', { exact: true });

  await server.runCommand([
    'announcement',
    'publish',
    '--title=Faster uploads',
    '--body=Photos resume by themselves.',
  ]);
  await expect(badge).toBeVisible();
  await openTab(page, "What's New");

  await expect(page.getByRole('heading', { name: 'Faster uploads' }).first()).toBeVisible();
  await expect(badge).toBeHidden();
});
