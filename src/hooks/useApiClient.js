import { useServices } from '../context/SessionContext';

/** Returns the axios instance for direct requests. Its errors are ApiError. */
export function useApiClient() {
  return useServices().client;
}
