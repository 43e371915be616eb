import { renderAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import App from './App';
import { createFakeDevice } from './test/fakeDevice';

test('hides the splash screen once the first screen is ready', async () => {
  const device = createFakeDevice();

  await renderAsync(<App device={device} apiUrl="http://127.0.0.1" />);

  await waitFor(() => expect(device.splashScreen.hide).toHaveBeenCalledTimes(1));
});

test('offers a restart after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = createFakeDevice();
  device.appearance.setColorScheme.mockImplementation(() => {
    throw new Error('setColorScheme failed');
  });
  await renderAsync(<App device={device} apiUrl="http://127.0.0.1" />);

  await userEvent.press(await screen.findByRole('button', { name: 'Restart' }));

  expect(device.updates.restartApp).toHaveBeenCalledTimes(1);
});
