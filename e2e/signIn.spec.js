import { enrollMfa, expect, generateMfaCode, test, waitForMail } from './support/fixtures';
import { clickButton } from './support/navigation';
import { expectInventory, openSetting, signOut, submitPassword } from './support/signIn';

async function addVirtualAuthenticator(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

test('acceptance 12: a passkey signs an MFA user in with no code step', async ({
  openApp,
  createUser,
}) => {
  const user = await createUser({ passkeyPromptDismissed: false });
  const { secret } = await enrollMfa(user.api);
  const { page } = await openApp({ user: null, hasRealPasskeys: true });
  await addVirtualAuthenticator(page);
  await submitPassword(page, user);
  await page.getByLabel('6-digit code').fill(generateMfaCode(secret));
  await clickButton(page, 'Verify');
  await clickButton(page, 'Set up');
  await signOut(page);

  await clickButton(page, 'Use passkey');

  await expectInventory(page);
  await expect(page.getByLabel('6-digit code')).toHaveCount(0);
});

test('a removed passkey no longer signs in', async ({ openApp }) => {
  const { page } = await openApp();
  await openSetting(page, 'Sign-in and security');
  await clickButton(page, 'Add a passkey');
  await clickButton(page, 'Remove Passkey');
  await clickButton(page, 'Remove');
  await expect(page.getByText('Not used yet')).toHaveCount(0);
  await clickButton(page, 'Back');
  await signOut(page);

  await clickButton(page, 'Use passkey');

  await expect(page.getByText("That passkey isn't recognized.")).toBeVisible();
});

test('a recovery code from MFA enrollment passes the code step', async ({ openApp, user }) => {
  const { page } = await openApp();
  await openSetting(page, 'Sign-in and security');
  await clickButton(page, 'Turn on');
  const key = await page.getByText(/^([A-Z2-7]{4} ){7}[A-Z2-7]{4}$/).innerText();
  await page.getByLabel('6-digit code').fill(generateMfaCode(key.replaceAll(' ', '')));
  await clickButton(page, 'Verify and turn on');
  const recoveryCode = await page
    .getByText(/^([A-Z2-7]{4}-){3}/)
    .first()
    .innerText();

  const { page: secondPhone } = await openApp({ user: null });
  await submitPassword(secondPhone, user);
  await clickButton(secondPhone, 'Use a recovery code');
  await secondPhone.getByLabel('Recovery code').fill(recoveryCode);
  await clickButton(secondPhone, 'Verify');

  await expectInventory(secondPhone);
});

test('a mailed link resets a forgotten password', async ({ openApp, user, page: browserPage }) => {
  const { page } = await openApp({ user: null });
  await page.getByLabel('Email').fill(user.email);
  await clickButton(page, 'Forgot password?');
  await clickButton(page, 'Send reset link');

  const { link } = await waitForMail(user.email, /Reset your Lotside password/);
  await browserPage.goto(link);
  await browserPage.getByLabel('New password').fill('replacement-password');
  await clickButton(browserPage, 'Save password');
  await expect(browserPage.getByRole('heading')).toHaveText('Password saved');
  await clickButton(page, 'Back to sign in');
  await submitPassword(page, { email: user.email, password: 'replacement-password' });

  await expectInventory(page);
});

test('changing the password signs the other phone out at once', async ({ openApp, user }) => {
  const { page: otherPhone } = await openApp();
  await expectInventory(otherPhone);
  const { page } = await openApp({ user: null });
  await submitPassword(page, user);
  await openSetting(page, 'Sign-in and security');
  await clickButton(page, 'Change password');

  await page.getByLabel('Current password').fill(user.password);
  await page.getByLabel('New password').fill('replacement-password');
  await clickButton(page, 'Save');

  await expect(otherPhone.getByText('Your session ended.')).toBeVisible();
});
