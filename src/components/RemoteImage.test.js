import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { disconnectSession } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { createTestSession } from '../../test/session';
import RemoteImage from './RemoteImage';

test('mounts an image that failed offline again after a reconnect', async () => {
  const session = await createTestSession();
  await renderScreen(() => <RemoteImage url="/media/photo.jpg" label="Photo" />, { session });
  await disconnectSession(session);
  await fireEventAsync(screen.getByLabelText('Photo'), 'error', { nativeEvent: {} });
  expect(screen.queryByLabelText('Photo')).not.toBeOnTheScreen();

  session.api.isOffline = false;
  await act(async () => session.device.network.emit(true));

  expect(await screen.findByLabelText('Photo')).toBeOnTheScreen();
});
