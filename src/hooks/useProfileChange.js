import { ignoreError } from '../sync/concurrency';
import { useSession } from './useSession';

/**
 * Returns `applyProfileChange(request)`, which awaits a request that changes the body of GET /me
 * and then reloads it. A failed reload is ignored, because the change itself was saved.
 */
export function useProfileChange() {
  const { refreshProfile } = useSession();
  return async function applyProfileChange(request) {
    const result = await request;
    await refreshProfile().catch(ignoreError);
    return result;
  };
}
