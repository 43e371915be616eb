import { screen, userEvent } from '@testing-library/react-native';

import { buildVehicle } from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import DashboardScreen from './DashboardScreen';

const VEHICLES = [
  buildVehicle({ id: 'vehicle-1', listPrice: 25000, dealerCost: 21000, status: 'published' }),
  buildVehicle({ id: 'vehicle-2', listPrice: 18500, dealerCost: 15000, photoCount: 0 }),
  buildVehicle({ id: 'vehicle-3', listPrice: null, dealerCost: null, photoCount: 0 }),
];

async function renderDashboard({ role, vehicles = VEHICLES, isOffline = false } = {}) {
  const session = await createTestSession({ role, vehicles });
  session.api.on('GET /locations/location-1/statistics', () => ({ medianDaysToPublish: 2.5 }));
  session.api.isOffline = isOffline;
  return renderScreen(DashboardScreen, { session });
}

test("opens Inventory with a tile's filter", async () => {
  const { getCurrentRoute } = await renderDashboard();

  await userEvent.press(screen.getByRole('button', { name: 'Needs photos, 2 vehicles' }));

  expect(getCurrentRoute()).toEqual({ name: 'Inventory', params: { filter: 'needsPhotos' } });
});

test('shows the median days from stock-in to publish', async () => {
  await renderDashboard();

  expect(await screen.findByText('2.5 days')).toBeOnTheScreen();
});

test('shows a sales manager the value at list and at cost', async () => {
  await renderDashboard({ role: 'sales_manager' });

  expect(await screen.findByText('$43,500')).toBeOnTheScreen();
  expect(screen.getByText('$36,000')).toBeOnTheScreen();
});

test('shows no total when no vehicle has a cost', async () => {
  await renderDashboard({ vehicles: [buildVehicle({ dealerCost: null })] });

  expect(await screen.findByText("Set it on each vehicle's Pricing tab")).toBeOnTheScreen();
});

test('shows the inventory role no value at cost', async () => {
  await renderDashboard({ role: 'inventory' });

  await screen.findByText('Inventory value at list');
  expect(screen.queryByText('Inventory value at cost')).toBeNull();
});

test('counts from the cached vehicles when the statistics request fails offline', async () => {
  await renderDashboard({ isOffline: true });

  await screen.findByText('Connect to see this');
  expect(screen.getByRole('button', { name: 'Needs price, 1 vehicle' })).toBeOnTheScreen();
});

test('offers the scanner at an empty location', async () => {
  const { getCurrentRoute } = await renderDashboard({ vehicles: [] });

  await userEvent.press(screen.getByRole('button', { name: 'Scan a VIN' }));

  expect(getCurrentRoute().name).toBe('VinScanner');
});
