import { renderAsync, waitFor } from '@testing-library/react-native';

import App from './App';
import { createFakeDevice } from './test/fakeDevice';

test('hides the splash screen once the first screen is ready', async () => {
  const device = createFakeDevice();

  await renderAsync(<App device={device} apiUrl="http://127.0.0.1" />);

  await waitFor(() => expect(device.splashScreen.hide).toHaveBeenCalledTimes(1));
});
