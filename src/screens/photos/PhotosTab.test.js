import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { respondWithError } from '../../../test/fakeApi';
import { createPhotoSession } from '../../../test/photoSession';
import { renderScreen } from '../../../test/renderScreen';
import RemoteImage from '../../components/RemoteImage';
import { useUploadProgress } from '../../hooks/useUploadProgress';
import PendingPhotoRecovery from './PendingPhotoRecovery';
import PhotosTab from './PhotosTab';

// Both keep their behavior. Their calls count the renders of tiles and of progress rings.
jest.mock('../../components/RemoteImage', () =>
  jest.fn(jest.requireActual('../../components/RemoteImage').default),
);
jest.mock('../../hooks/useUploadProgress', () => ({
  useUploadProgress: jest.fn(jest.requireActual('../../hooks/useUploadProgress').useUploadProgress),
}));

const SELECTION = [{ uri: 'file:///b.heic' }, { uri: 'file:///a.jpg' }];

async function renderTab({ photoCount, isOffline = false }) {
  const session = await createPhotoSession({ photoCount });
  session.api.isOffline = isOffline;
  const result = await renderScreen(() => <PhotosTab vehicle={session.vehicle} />, { session });
  return { session, ...result };
}

async function pickFromLibrary(session, sources) {
  session.device.photoLibrary.pickPhotos.mockReturnValueOnce(sources);
  await userEvent.press(screen.getByRole('button', { name: 'Library' }));
}

async function activateTile(name) {
  const tile = await screen.findByRole('button', { name });
  await act(async () => tile.props.onAccessibilityAction());
}

test('adds library photos in the order of selection', async () => {
  const { session } = await renderTab({ photoCount: 0 });

  await pickFromLibrary(session, SELECTION);

  await screen.findByRole('button', { name: 'Photo 2' });
  expect(session.getResizedUris()).toEqual(['file:///b.heic', 'file:///a.jpg']);
});

test('subtracts waiting uploads from the selection limit', async () => {
  const { session } = await renderTab({ photoCount: 55, isOffline: true });
  await pickFromLibrary(session, SELECTION);
  await screen.findByRole('button', { name: 'Photo 2, waiting' });

  await pickFromLibrary(session, []);

  expect(session.device.photoLibrary.pickPhotos).toHaveBeenLastCalledWith({ limit: 3 });
});

test('disables both sources at 60 photos', async () => {
  await renderTab({ photoCount: 60, isOffline: true });

  expect(screen.getByRole('button', { name: 'Library' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Take photos' })).toBeDisabled();
});

test('opens the viewer on the activated photo', async () => {
  const { getCurrentRoute } = await renderTab({ photoCount: 2 });

  await activateTile('Photo 2');

  expect(getCurrentRoute()).toEqual({
    name: 'PhotoViewer',
    params: { vehicleId: 'vehicle-1', photoId: 'photo-2' },
  });
});

describe('a failed upload', () => {
  async function openFailedUpload() {
    const { session } = await renderTab({ photoCount: 0 });
    session.api.on('POST /vehicles/:id/photos', () =>
      respondWithError(415, { code: 'unsupported_media_type', message: "That isn't a photo." }),
    );
    await pickFromLibrary(session, [SELECTION[0]]);
    await activateTile('Photo 1, failed');
    return session;
  }

  test("shows the server's reason", async () => {
    await openFailedUpload();

    expect(await screen.findByText("That isn't a photo.")).toBeOnTheScreen();
  });

  test('is sent again on Retry', async () => {
    const { api } = await openFailedUpload();

    await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    await waitFor(() => expect(api.getRequests('POST /vehicles/vehicle-1/photos')).toHaveLength(2));
  });
});

test('renders one progress ring and no thumbnail for an upload progress step', async () => {
  const { session } = await renderTab({ photoCount: 5 });
  const upload = {};
  session.api.on('POST /vehicles/:id/photos', ({ body }) => {
    upload.photoId = body.getAll('id')[0];
    return new Promise((_, reject) => (upload.reject = reject));
  });
  await pickFromLibrary(session, SELECTION);
  await screen.findByRole('button', { name: 'Photo 7, waiting' });
  await waitFor(() => expect(upload.photoId).toBeDefined());
  jest.clearAllMocks();

  act(() =>
    session.engine.delivery.store.setState({ progressByPhotoId: { [upload.photoId]: 0.5 } }),
  );

  const renderCounts = {
    ring: useUploadProgress.mock.calls.length,
    thumbnail: RemoteImage.mock.calls.length,
  };
  await act(async () => upload.reject(new Error('the test ended')));
  expect(renderCounts).toEqual({ ring: 1, thumbnail: 0 });
});

test('adds the selection that was made while Android had destroyed the app', async () => {
  const { session } = await renderTab({ photoCount: 0 });
  await pickFromLibrary(session, new Promise(() => {}));
  await screen.unmountAsync();
  session.device.photoLibrary.getPendingPhotos.mockResolvedValueOnce(SELECTION);

  await renderScreen(PendingPhotoRecovery, { session });

  expect(await screen.findByText('Added 2 photos to 2003 Honda Accord EX')).toBeOnTheScreen();
  await waitFor(() => expect(session.getServerPhotoIds()).toHaveLength(2));
});
