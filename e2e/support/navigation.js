export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function getVehicleRow(page, vehicle) {
  return page.getByTestId('vehicle-row').filter({ hasText: vehicle.stockNumber });
}

/** Opens `vehicle` from the inventory list, on the tab `tabName`. */
export async function openVehicleTab(page, vehicle, tabName) {
  await getVehicleRow(page, vehicle).click();
  await page.getByRole('tab', { name: tabName }).click();
}

/** Opens the drawer, which is closed at phone size, and selects the destination `name`. */
export async function openDrawerDestination(page, name) {
  await clickButton(page, 'Open menu');
  await page.getByRole('menuitem', { name }).click();
}

export async function switchLocation(page, location) {
  await page.getByRole('button', { name: 'Switch store' }).click();
  await page.getByRole('radio', { name: location.name }).click();
}
