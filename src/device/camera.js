import { CameraView as ExpoCameraView, useCameraPermissions } from 'expo-camera';
import { useCallback } from 'react';

import { useBusyFlag } from '../hooks/useBusyFlag';
import { runWhileBusy } from '../stores/busyStore';

/** Takes the props and ref of expo-camera's view. It renders no children; unmount it on blur. */
function CameraView(props) {
  useBusyFlag(true);
  return <ExpoCameraView {...props} />;
}

/** Returns expo-camera's `[permission, requestPermission, getPermission]`. */
function usePermission() {
  const [permission, request, getPermission] = useCameraPermissions();
  // Android's permission dialog backgrounds the app.
  const requestPermission = useCallback(() => runWhileBusy(request), [request]);
  return [permission, requestPermission, getPermission];
}

export const camera = { CameraView, usePermission };
