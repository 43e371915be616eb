// The fakes that `npm run dev` relies on, against the real server.
import { expect, test } from './support/fixtures';
import { clickButton } from './support/navigation';
import { expectInventory, signOut, submitPassword } from './support/signIn';

for (const [label, expectedModel] of [
  ['Windshield', 'RAV4'],
  ['Door jamb', 'CR-V'],
  ['QR label', 'Equinox'],
]) {
  test(`the fake camera's ${label} sample decodes to ${expectedModel}`, async ({ openApp }) => {
    const { page } = await openApp();
    await clickButton(page, 'Scan VIN');

    await clickButton(page, label);

    await expect(page.getByRole('textbox', { name: 'Model', exact: true })).toHaveValue(
      expectedModel,
    );
  });
}

test('the software passkey registers and signs in', async ({ createUser, openApp }) => {
  const user = await createUser({ passkeyPromptDismissed: false });
  const { page } = await openApp({ user: null });
  await submitPassword(page, user);
  await clickButton(page, 'Set up');
  await signOut(page);

  await clickButton(page, 'Use passkey');

  await expectInventory(page);
});
