import * as locationsApi from '../api/locations';
import { useApiClient } from './useApiClient';
import { useCurrentLocation } from './useCurrentLocation';
import { useProfileChange } from './useProfileChange';

/** An admin's changes to the current location. Each resolves when `location` has the result. */
export function useLocationActions() {
  const client = useApiClient();
  const { location } = useCurrentLocation();
  const applyProfileChange = useProfileChange();

  function bindRequest(sendRequest) {
    return (...args) => applyProfileChange(sendRequest(client, location.id, ...args));
  }

  return {
    updateLocationDetails: bindRequest(locationsApi.updateLocationDetails),
    updateFinanceDefaults: bindRequest(locationsApi.updateFinanceDefaults),
    createDisclaimer: bindRequest(locationsApi.createDisclaimer),
    updateDisclaimer: bindRequest(locationsApi.updateDisclaimer),
    deleteDisclaimer: bindRequest(locationsApi.deleteDisclaimer),
  };
}
