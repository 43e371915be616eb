import { buildVehicle } from '../../test/builders';
import { createCatchUp } from './catchUp';
import { createVehicleCache } from './vehicleCache';

const LOCATION_ID = 'location-1';

function createSubject({ changeSequence, pages = [] }) {
  const cache = createVehicleCache();
  cache.setCheckpoint(LOCATION_ID, changeSequence && { changeSequence });
  const client = {
    get: jest.fn(async () => ({ data: { items: [], nextCursor: null, ...pages.shift() } })),
  };
  const getSequence = () => cache.getCheckpoint(LOCATION_ID)?.changeSequence;
  return { cache, client, getSequence, catchUp: createCatchUp({ client, cache }) };
}

function buildEvent(changeSequence) {
  return { locationId: LOCATION_ID, changeSequence, vehicle: buildVehicle({ changeSequence }) };
}

test("a full load keeps its first page's changeSequence", async () => {
  const { catchUp, getSequence } = createSubject({
    pages: [{ changeSequence: 7, nextCursor: 'next' }, { changeSequence: 9 }],
  });

  await catchUp.catchUpLocation(LOCATION_ID);

  expect(getSequence()).toBe(7);
});

test('a full load removes a cached vehicle that has left the stock', async () => {
  const { catchUp, cache } = createSubject({ pages: [{ changeSequence: 7 }] });
  cache.storeVehicles([buildVehicle({ changeSequence: 3 })]);

  await catchUp.catchUpLocation(LOCATION_ID);

  expect(cache.getVehicle('vehicle-1')).toBeUndefined();
});

test('a failed page leaves the checkpoint where it was', async () => {
  const { catchUp, client, getSequence } = createSubject({ changeSequence: 5 });
  client.get
    .mockResolvedValueOnce({ data: { items: [], changeSequence: 9, nextCursor: 'next' } })
    .mockRejectedValueOnce(new Error('network error'));

  await catchUp.catchUpLocation(LOCATION_ID);

  expect(getSequence()).toBe(5);
});

test('the next event advances the checkpoint with no request', async () => {
  const { catchUp, client, getSequence } = createSubject({ changeSequence: 5 });

  catchUp.handleChangeEvent(buildEvent(6));
  await new Promise(setImmediate);

  expect(getSequence()).toBe(6);
  expect(client.get).not.toHaveBeenCalled();
});

test.each(['handleChangeEvent', 'handleHeartbeat'])(
  '%s requests the changes after a gap',
  async (handlerName) => {
    const { catchUp, client } = createSubject({
      changeSequence: 5,
      pages: [{ changeSequence: 7 }],
    });

    catchUp[handlerName](buildEvent(7));
    await new Promise(setImmediate);

    expect(client.get).toHaveBeenCalledWith('/locations/location-1/changes', {
      params: { afterSequence: 5, limit: 500 },
    });
  },
);

test("reloads a location when the server's sequence has moved backward", async () => {
  const restoredVehicle = buildVehicle({ changeSequence: 2, mileage: 200 });
  const { catchUp, cache, getSequence } = createSubject({
    changeSequence: 5,
    pages: [{ changeSequence: 2 }, { changeSequence: 2, items: [restoredVehicle] }],
  });
  cache.storeVehicles([buildVehicle({ changeSequence: 5, mileage: 500 })]);

  await catchUp.catchUpLocation(LOCATION_ID);

  expect(cache.getVehicle('vehicle-1').mileage).toBe(200);
  expect(getSequence()).toBe(2);
});
