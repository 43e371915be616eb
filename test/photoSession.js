import { buildPhoto, buildVehicle } from './builders';
import { createTestSession } from './session';

/** Returns a session whose 'vehicle-1' has the photos 'photo-1' to 'photo-<photoCount>'. */
export async function createPhotoSession({ photoCount, status = 'draft', device }) {
  const photos = Array.from({ length: photoCount }, (_, index) =>
    buildPhoto({ id: `photo-${index + 1}`, position: index }),
  );
  const vehicle = buildVehicle({ status, photoCount });
  const session = await createTestSession({ vehicles: [vehicle], photos, device });
  return {
    ...session,
    vehicle,
    getServerPhotoIds: () => session.inventory.getPhotos(vehicle.id).map((photo) => photo.id),
    getResizedUris: () => session.device.imageResizer.resizePhoto.mock.calls.map(([uri]) => uri),
  };
}
