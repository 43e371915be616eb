import { buildPhoto, buildVehicle } from './builders';
import { respondWithError } from './fakeApi';

const STATUS_BY_ACTION = {
  publish: 'published',
  unpublish: 'draft',
  sell: 'sold',
  archive: 'archived',
  restore: 'draft',
};

/**
 * Registers vehicle and photo routes over in-memory records. They keep versions, sequences and
 * VIN uniqueness, and no other rule: the tests in e2e/ use the real server.
 */
export function serveInventory(api, { vehicles = [], photos = [] }) {
  const vehiclesById = new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]));
  const edits = [];
  let allPhotos = photos;
  let changeSequence = Math.max(0, ...vehicles.map((vehicle) => vehicle.changeSequence));

  const getVehicle = (id) => vehiclesById.get(id) ?? respondWithError(404, { code: 'not_found' });
  const getPhotos = (id) => allPhotos.filter((photo) => photo.vehicleId === id);
  const getPhotoList = (id) => ({
    items: getPhotos(id),
    changeSequence: getVehicle(id).changeSequence,
  });
  const buildSavedVehicle = (vehicle) => ({ ...vehicle, appliedVersion: vehicle.version });

  function storeVehicle(vehicle) {
    changeSequence += 1;
    vehiclesById.set(vehicle.id, { ...vehicle, changeSequence });
    return getVehicle(vehicle.id);
  }

  function storePhotos(id, items) {
    allPhotos = [...allPhotos.filter((photo) => photo.vehicleId !== id), ...items];
    storeVehicle({
      ...getVehicle(id),
      photoCount: items.length,
      thumbnailUrl: items[0]?.thumbnailUrl ?? null,
    });
    return getPhotoList(id);
  }

  /** Applies an edit by `updatedBy`, with no event. */
  function editVehicle(id, patch, updatedBy = 'Sales Manager') {
    const version = getVehicle(id).version + 1;
    const fieldNames = Object.keys(patch).filter((fieldName) => fieldName !== 'status');
    edits.push(...fieldNames.map((fieldName) => ({ id, version, fieldName, updatedBy })));
    return storeVehicle({ ...getVehicle(id), ...patch, version, updatedBy });
  }

  function buildPage(locationId, isListed) {
    const items = [...vehiclesById.values()].filter(
      (vehicle) => vehicle.locationId === locationId && isListed(vehicle),
    );
    return { items, nextCursor: null, changeSequence };
  }

  api.on('GET /locations/:id/vehicles', ({ pathParams, params: { status, q = '' } }) =>
    buildPage(pathParams.id, (vehicle) => {
      const text = [vehicle.vin, vehicle.stockNumber, vehicle.make, vehicle.model].join(' ');
      return (
        (!status || status.includes(vehicle.status)) && text.toLowerCase().includes(q.toLowerCase())
      );
    }),
  );
  api.on('GET /locations/:id/changes', ({ pathParams, params }) =>
    buildPage(pathParams.id, (vehicle) => vehicle.changeSequence > params.afterSequence),
  );
  api.on('GET /vehicles/:id', ({ pathParams }) => getVehicle(pathParams.id));
  api.on('POST /vehicles', ({ body: { checkDigitOverride, ...fields } }) => {
    const [duplicate] = buildPage(fields.locationId, ({ vin }) => vin === fields.vin).items;
    if (duplicate) {
      respondWithError(409, { code: 'duplicate_vin', vehicle: duplicate });
    }
    const emptyFields = { mileage: null, listPrice: null, photoCount: 0, thumbnailUrl: null };
    return buildSavedVehicle(storeVehicle(buildVehicle({ ...emptyFields, ...fields })));
  });
  api.on('PATCH /vehicles/:id', ({ pathParams: { id }, body: { patch, baseVersion } }) => {
    if (baseVersion !== getVehicle(id).version) {
      const changedFields = edits
        .filter((edit) => edit.id === id && edit.version > baseVersion)
        .map(({ fieldName, updatedBy }) => ({ fieldName, updatedBy }));
      respondWithError(409, { code: 'version_conflict', vehicle: getVehicle(id), changedFields });
    }
    return buildSavedVehicle(editVehicle(id, patch, 'Test User'));
  });
  for (const [action, status] of Object.entries(STATUS_BY_ACTION)) {
    api.on(`POST /vehicles/:id/${action}`, ({ pathParams }) =>
      buildSavedVehicle(editVehicle(pathParams.id, { status })),
    );
  }

  api.on('GET /vehicles/:id/photos', ({ pathParams }) => getPhotoList(pathParams.id));
  api.on('POST /vehicles/:id/photos', ({ pathParams: { id }, body }) => {
    const photo = buildPhoto({ id: body.getAll('id')[0], vehicleId: id });
    storePhotos(id, [...getPhotos(id), photo]);
    return photo;
  });
  api.on('PUT /vehicles/:id/photos/order', ({ pathParams: { id }, body: { photoIds } }) => {
    const getIndex = (photo) =>
      photoIds.includes(photo.id) ? photoIds.indexOf(photo.id) : photoIds.length;
    return storePhotos(
      id,
      getPhotos(id).sort((first, second) => getIndex(first) - getIndex(second)),
    );
  });
  api.on('DELETE /vehicles/:id/photos/:photoId', ({ pathParams: { id, photoId } }) => {
    storePhotos(
      id,
      getPhotos(id).filter((photo) => photo.id !== photoId),
    );
  });

  return { getVehicle, getPhotos, addVehicle: storeVehicle, editVehicle };
}
