import { useCallback } from 'react';

import { useServices } from '../context/SessionContext';

/** Returns a function that makes a server path absolute. A local URI or null passes through. */
export function useMediaUrl() {
  const { apiUrl } = useServices();
  return useCallback((url) => (url?.startsWith('/') ? `${apiUrl}${url}` : url), [apiUrl]);
}
