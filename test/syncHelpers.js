/** Returns a queued update of vehicle-1 with `overrides` applied. */
export function buildChange(overrides) {
  return {
    id: 'change-1',
    type: 'update',
    state: 'queued',
    vehicleId: 'vehicle-1',
    locationId: 'location-1',
    ...overrides,
  };
}

export function getIds(records) {
  return records.map((record) => record.id);
}

/** Returns a promise with its `resolve` function, for a test that controls when a step ends. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}
