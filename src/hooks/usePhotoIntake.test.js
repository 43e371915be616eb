import { act, renderHookAsync } from '@testing-library/react-native';

import { createPhotoSession } from '../../test/photoSession';
import { usePhotoIntake } from './usePhotoIntake';

const SOURCE = { uri: 'file:///cache/Camera/1.jpg' };

async function renderIntake() {
  const { device, vehicle, Wrapper } = await createPhotoSession({ photoCount: 0 });
  device.network.emit(false);
  const { result } = await renderHookAsync(() => usePhotoIntake(vehicle.id), { wrapper: Wrapper });
  return { device, addPhoto: () => act(() => result.current.addPhoto(() => SOURCE)) };
}

test('deletes the full-size original of a queued photo', async () => {
  const { device, addPhoto } = await renderIntake();

  await addPhoto();

  expect(device.fileStore.deletedTemporaryUris).toEqual(['file:///cache/Camera/1.jpg']);
});

test('deletes the original of a photo that a full disk refused', async () => {
  const { device, addPhoto } = await renderIntake();
  device.disk.isFull = true;

  await addPhoto();

  expect(device.fileStore.deletedTemporaryUris).toEqual(['file:///cache/Camera/1.jpg']);
});
