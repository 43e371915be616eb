import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { darkTheme } from '../constants/paperTheme';
import { useDevice } from '../context/DeviceContext';
import EmptyState from './EmptyState';

/**
 * Asks for the camera permission and renders `children` once it is granted. `purpose` completes the
 * sentence "Allow the camera to …".
 */
export default function CameraPermissionGate({ purpose, children }) {
  const { appState, camera, linking } = useDevice();
  const [permission, requestPermission, getPermission] = camera.usePermission();
  const hasRequestedRef = useRef(false);
  const canRequest = permission !== null && !permission.granted && permission.canAskAgain;

  useEffect(() => {
    if (!canRequest || hasRequestedRef.current) return;
    hasRequestedRef.current = true;
    requestPermission();
  }, [canRequest, requestPermission]);

  // The user may grant the permission in the system settings and come back.
  useEffect(
    () =>
      appState.subscribe((isActive) => {
        if (isActive) getPermission();
      }),
    [appState, getPermission],
  );

  if (permission?.granted) return children;
  if (permission?.status !== 'denied') return null;
  return (
    <ThemeProvider theme={darkTheme}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="camera-off-outline"
          title="Camera access is off"
          message={`Allow the camera to ${purpose}.`}
          actionLabel="Open settings"
          onAction={() => linking.openSettings()}
        />
      </ScrollView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
