import { useEffect, useState } from 'react';

import { useDevice } from '../context/DeviceContext';

/**
 * Returns 'pending', 'granted' or 'denied'. It requests a missing permission once a mount, even a
 * denied one, because Android reports an expired "Only this time" as denied. After a permanent
 * denial the OS shows no prompt, so each return from the system settings reads it again.
 */
export function useCameraAccess() {
  const { appState, camera } = useDevice();
  const [permission, requestPermission, getPermission] = camera.usePermission();
  const [isRequestAnswered, setIsRequestAnswered] = useState(false);
  const isMissing = permission?.granted === false;

  useEffect(() => {
    if (isMissing) requestPermission().finally(() => setIsRequestAnswered(true));
  }, [isMissing, requestPermission]);

  useEffect(() => {
    if (!isRequestAnswered) return undefined;
    return appState.subscribe((isActive) => {
      if (isActive) getPermission();
    });
  }, [appState, getPermission, isRequestAnswered]);

  if (permission?.granted) return 'granted';
  return isRequestAnswered ? 'denied' : 'pending';
}
