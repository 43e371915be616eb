import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { groupChangesByVehicle } from './changes';
import { projectVehicle } from './projection';

const NO_CHANGES = [];

/**
 * A store of projected vehicles, derived from the cache and the outbox. A view keeps its identity
 * until one of its values changes, so one live event renders one row.
 */
export function createVehicleViews({ cache, outbox, getLocalUri }) {
  const store = createStore(() => ({ viewsById: new Map() }));
  const inputsById = new Map();
  const getView = (vehicleId) => store.getState().viewsById.get(vehicleId);

  function computeView(vehicleId, changes) {
    const serverVehicle = cache.getVehicle(vehicleId);
    const photoList = cache.getPhotoList(vehicleId);
    const previousInputs = inputsById.get(vehicleId);
    const previousView = getView(vehicleId);
    if (
      previousView &&
      previousInputs.serverVehicle === serverVehicle &&
      previousInputs.photoList === photoList &&
      shallow(previousInputs.changes, changes)
    ) {
      return previousView;
    }
    const inputs = { serverVehicle, photoList, changes, getLocalUri };
    inputsById.set(vehicleId, inputs);
    const view = projectVehicle(inputs);
    return shallow(view, previousView) ? previousView : view;
  }

  function updateViews() {
    const changesByVehicleId = groupChangesByVehicle(outbox.getChanges());
    const { vehiclesById } = cache.store.getState();
    const viewsById = new Map();
    for (const vehicleId of new Set([...vehiclesById.keys(), ...changesByVehicleId.keys()])) {
      const view = computeView(vehicleId, changesByVehicleId.get(vehicleId) ?? NO_CHANGES);
      if (view) {
        viewsById.set(vehicleId, view);
      }
    }
    if (!shallow(viewsById, store.getState().viewsById)) {
      store.setState({ viewsById });
    }
  }

  updateViews();
  const subscriptions = [cache.store.subscribe(updateViews), outbox.store.subscribe(updateViews)];

  return {
    store,
    getView,
    getViews: () => [...store.getState().viewsById.values()],
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
