import { useEffect, useRef } from 'react';

import { useEngine } from './useEngine';

/**
 * Holds a form's baseVersion. It follows `vehicle` while the form is clean and shows live values,
 * and stays fixed while `isDirty`, so a save cannot overwrite an edit that the user has not seen.
 */
export function useVehicleEditor(vehicle, isDirty) {
  const { vehicleActions } = useEngine();
  const baseVersion = useRef(vehicle.version);

  useEffect(() => {
    if (!isDirty) {
      baseVersion.current = vehicle.version;
    }
  }, [isDirty, vehicle.version]);

  return { savePatch: (patch) => vehicleActions.savePatch(vehicle, patch, baseVersion.current) };
}
