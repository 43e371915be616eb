import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';

import { createFakeCamera, createFakeDevice } from '../../../test/fakeDevice';
import { createPhotoSession } from '../../../test/photoSession';
import { renderScreen } from '../../../test/renderScreen';
import PhotoCameraScreen from './PhotoCameraScreen';

/** Like the iOS camera, it rejects an overlapping capture and cancels a capture on unmount. */
function createManualCamera() {
  let activeCapture = null;

  function takePictureAsync() {
    return new Promise((resolve, reject) => {
      if (activeCapture) reject(new Error('a capture is already running'));
      else activeCapture = { resolve, reject };
    });
  }

  function CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({ takePictureAsync }));
    useEffect(() => {
      onCameraReady();
    }, [onCameraReady]);
    useEffect(() => () => activeCapture?.reject(new Error('the camera was unmounted')), []);
    return null;
  }

  async function settleCapture(method, value) {
    await waitFor(() => expect(activeCapture).not.toBeNull());
    const capture = activeCapture;
    activeCapture = null;
    await act(async () => capture[method](value));
  }

  return {
    ...createFakeCamera(),
    CameraView,
    finishCapture: (uri) => settleCapture('resolve', { uri }),
    failCapture: () => settleCapture('reject', new Error('the capture failed')),
  };
}

async function renderCamera({ photoCount = 0, camera = createManualCamera() } = {}) {
  const session = await createPhotoSession({ photoCount, device: createFakeDevice({ camera }) });
  const params = { vehicleId: 'vehicle-1' };
  return { camera, session, ...(await renderScreen(PhotoCameraScreen, { session, params })) };
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('keeps every photo of a burst of taps, in order', async () => {
  const { camera, session } = await renderCamera();

  pressButton('Shutter');
  pressButton('Shutter');
  pressButton('Shutter');
  await camera.finishCapture('file:///first.jpg');
  await camera.finishCapture('file:///second.jpg');
  await camera.finishCapture('file:///third.jpg');

  await waitFor(() => expect(session.getServerPhotoIds()).toHaveLength(3));
  expect(session.getResizedUris()).toEqual([
    'file:///first.jpg',
    'file:///second.jpg',
    'file:///third.jpg',
  ]);
});

test('finishes the pending captures before it closes', async () => {
  const { camera, session, getCurrentRoute } = await renderCamera();

  pressButton('Shutter');
  pressButton('Shutter');
  pressButton('Done');
  await camera.finishCapture('file:///first.jpg');
  await camera.finishCapture('file:///second.jpg');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Main'));
  await waitFor(() => expect(session.getServerPhotoIds()).toHaveLength(2));
});

test('counts a pending capture toward the limit of 60', async () => {
  await renderCamera({ photoCount: 59 });

  pressButton('Shutter');

  expect(await screen.findByText('60 of 60 photos')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Shutter' })).toBeDisabled();
});

test('reports a failed capture and prompts for the same shot again', async () => {
  const { camera } = await renderCamera();

  pressButton('Shutter');
  await camera.failCapture();

  expect(await screen.findByText('The camera missed that photo. Take it again.')).toBeOnTheScreen();
  expect(screen.getByText('Front three-quarter')).toBeOnTheScreen();
});

test('does not count a photo that a full disk refused', async () => {
  const { camera, session } = await renderCamera();
  session.device.disk.isFull = true;

  pressButton('Shutter');
  await camera.finishCapture('file:///first.jpg');

  expect(await screen.findByText('0 of 60 photos')).toBeOnTheScreen();
  expect(screen.getByText(/space|storage/i)).toBeOnTheScreen();
});

test.each(['Shutter', 'Skip'])('prompts for the next shot after %s', async (buttonName) => {
  await renderCamera();

  pressButton(buttonName);

  expect(await screen.findByText("Driver's side")).toBeOnTheScreen();
});

test('opens the system settings when the camera permission is denied', async () => {
  const { session } = await renderCamera({ camera: createFakeCamera('denied') });

  pressButton('Open settings');

  expect(session.device.linking.openSettings).toHaveBeenCalledTimes(1);
});
