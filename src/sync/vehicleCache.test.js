import { buildPhoto, buildVehicle } from '../../test/builders';
import { createVehicleCache } from './vehicleCache';

test('an older vehicle never replaces a newer one', () => {
  const cache = createVehicleCache();
  cache.storeVehicles([buildVehicle({ changeSequence: 5, mileage: 500 })]);

  cache.storeVehicles([buildVehicle({ changeSequence: 4, mileage: 400 })]);

  expect(cache.getVehicle('vehicle-1').mileage).toBe(500);
});

test('an older photo list never replaces a newer one', () => {
  const cache = createVehicleCache();
  cache.storePhotoList('vehicle-1', { changeSequence: 5, items: [] });

  cache.storePhotoList('vehicle-1', { changeSequence: 4, items: [buildPhoto()] });

  expect(cache.getPhotoList('vehicle-1').items).toEqual([]);
});
