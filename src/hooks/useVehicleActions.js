import { useMemo } from 'react';

import { getLocalDate } from '../utils/dates';
import { useCurrentLocation } from './useCurrentLocation';
import { useEngine } from './useEngine';

/** Returns the current location's actions. Each rejects with a `code` and a user's `message`. */
export function useVehicleActions() {
  const { vehicleActions } = useEngine();
  const { id: locationId, timezone } = useCurrentLocation().location;

  return useMemo(
    () => ({
      createDraft: (fields) =>
        vehicleActions.createDraft({ ...fields, locationId, localDate: getLocalDate(timezone) }),
      findByVin: (vin) => vehicleActions.findByVin(locationId, vin),
      changeStatus: vehicleActions.changeStatus,
    }),
    [vehicleActions, locationId, timezone],
  );
}
