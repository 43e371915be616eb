import { useEffect } from 'react';

import { useDevice } from '../context/DeviceContext';

/**
 * Returns 'pending', 'granted' or 'denied'. It asks for the permission on first use, and reads it
 * again on each return to the app, since the user may have granted it in the system settings.
 */
export function useCameraAccess() {
  const { appState, camera } = useDevice();
  const [permission, requestPermission, getPermission] = camera.usePermission();
  const status = permission?.status;

  useEffect(() => {
    if (status === 'undetermined') requestPermission();
  }, [requestPermission, status]);

  useEffect(() => {
    if (status !== 'denied') return undefined;
    return appState.subscribe((isActive) => {
      if (isActive) getPermission();
    });
  }, [appState, getPermission, status]);

  return status === 'granted' || status === 'denied' ? status : 'pending';
}
