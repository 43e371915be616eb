import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createPhotoSession } from '../../../test/photoSession';
import { renderScreen } from '../../../test/renderScreen';
import PhotoViewerScreen from './PhotoViewerScreen';

async function renderViewer({ photoId, ...sessionOptions }) {
  const session = await createPhotoSession(sessionOptions);
  const params = { vehicleId: 'vehicle-1', photoId };
  return { session, ...(await renderScreen(PhotoViewerScreen, { session, params })) };
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test.each([
  ['Make primary', ['photo-3', 'photo-1', 'photo-2', 'photo-4']],
  ['Move earlier', ['photo-1', 'photo-3', 'photo-2', 'photo-4']],
  ['Move later', ['photo-1', 'photo-2', 'photo-4', 'photo-3']],
])('saves the order after %s', async (buttonName, expectedIds) => {
  const { session } = await renderViewer({ photoCount: 4, photoId: 'photo-3' });

  await pressButton(buttonName);

  await waitFor(() => expect(session.getServerPhotoIds()).toEqual(expectedIds));
});

test('follows the photo that it moved', async () => {
  await renderViewer({ photoCount: 4, photoId: 'photo-3' });

  await pressButton('Make primary');

  expect(await screen.findByText('Photo 1 of 4')).toBeOnTheScreen();
});

test('deletes the photo after a confirmation and shows the next one', async () => {
  const { session } = await renderViewer({ photoCount: 3, photoId: 'photo-2' });

  await pressButton('Delete');
  await pressButton('Delete photo');

  await waitFor(() => expect(session.getServerPhotoIds()).toEqual(['photo-1', 'photo-3']));
  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
});

test('keeps the photo when the confirmation is canceled', async () => {
  await renderViewer({ photoCount: 3, photoId: 'photo-2' });

  await pressButton('Delete');
  await pressButton('Cancel');

  expect(screen.getByText('Photo 2 of 3', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('closes after the last photo is deleted', async () => {
  const { getCurrentRoute } = await renderViewer({ photoCount: 1, photoId: 'photo-1' });

  await pressButton('Delete');
  await pressButton('Delete photo');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Main'));
});

describe('the only photo of a published vehicle', () => {
  const options = { photoCount: 1, photoId: 'photo-1', status: 'published' };

  test('is deleted together with unpublishing', async () => {
    const { session } = await renderViewer(options);

    await pressButton('Delete');
    await pressButton('Unpublish and delete');

    await waitFor(() =>
      expect(session.inventory.getVehicle('vehicle-1')).toMatchObject({
        status: 'draft',
        photoCount: 0,
      }),
    );
  });

  test('stays when unpublishing fails offline', async () => {
    const { session } = await renderViewer(options);
    await pressButton('Delete');
    act(() => session.device.network.emit(false));

    await pressButton('Unpublish and delete');

    expect(await screen.findByText(/^Connect to unpublish/)).toBeOnTheScreen();
    expect(screen.getByText('Photo 1 of 1')).toBeOnTheScreen();
  });
});
