import { expect } from '@playwright/test';

import { clickButton } from './navigation';

export async function submitPassword(page, { email, password }) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await clickButton(page, 'Sign in');
}

export function expectInventory(page) {
  return expect(page.getByRole('button', { name: 'Scan VIN' })).toBeVisible();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Opens the row of the Settings tab whose title is `name`. */
export async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

export async function signOut(page) {
  await openSetting(page, 'Sign out');
  await clickButton(page.getByRole('dialog'), 'Sign out');
}
