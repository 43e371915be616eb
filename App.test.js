import { act, renderAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import App from './App';
import { buildVehicle } from './test/builders';
import { createFakeDevice } from './test/fakeDevice';
import { createTestSession, startServices } from './test/session';

test('hides the splash screen once the first screen is ready', async () => {
  const device = createFakeDevice();

  await renderAsync(<App device={device} apiUrl="http://127.0.0.1" />);

  await waitFor(() => expect(device.splashScreen.hide).toHaveBeenCalledTimes(1));
});

describe('after a render error', () => {
  async function renderFailingApp(device) {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    device.appearance.setColorScheme.mockImplementation(() => {
      throw new Error('setColorScheme failed');
    });
    await renderAsync(<App device={device} apiUrl="http://127.0.0.1" />);
  }

  test('the splash screen does not cover the message', async () => {
    const device = createFakeDevice();

    await renderFailingApp(device);

    expect(device.splashScreen.hide).toHaveBeenCalledTimes(1);
  });

  test('the user can restart the app', async () => {
    const device = createFakeDevice();
    await renderFailingApp(device);

    await userEvent.press(screen.getByRole('button', { name: 'Restart' }));

    expect(device.updates.restartApp).toHaveBeenCalledTimes(1);
  });

  test('a queued edit is there at the next launch', async () => {
    const vehicle = buildVehicle();
    const { api, device, engine } = await createTestSession({ vehicles: [vehicle] });
    device.network.emit(false);
    await engine.vehicleActions.savePatch(vehicle, { mileage: 1200 }, vehicle.version);
    await renderFailingApp(device);

    const { session } = await startServices({ api, device });

    expect(session.getEngine().outbox.getChanges()).toMatchObject([{ patch: { mileage: 1200 } }]);
  });

  test('an update, which may fix it, still applies on the next foreground', async () => {
    const device = createFakeDevice();
    device.updates.downloadUpdate.mockResolvedValue(true);
    await renderFailingApp(device);

    await act(async () => {
      device.appState.emit(false);
      device.appState.emit(true);
    });

    expect(device.updates.restartApp).toHaveBeenCalledTimes(1);
  });
});
