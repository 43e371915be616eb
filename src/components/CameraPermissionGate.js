import { ScrollView, StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { darkTheme } from '../constants/paperTheme';
import { useDevice } from '../context/DeviceContext';
import EmptyState from './EmptyState';

/**
 * Renders `children` once `access`, from `useCameraAccess`, is granted. `purpose` completes the
 * sentence "Allow the camera to …".
 */
export default function CameraPermissionGate({ access, purpose, children }) {
  const { linking } = useDevice();

  if (access === 'granted') return children;
  if (access === 'pending') return null;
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
