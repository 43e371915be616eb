import { useEffect } from 'react';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from '../constants/paperTheme';
import { useDevice } from '../context/DeviceContext';
import EmptyState from './EmptyState';

/** Renders outside the session and theme providers, since either may be what failed. */
export default function CrashFallback() {
  const { splashScreen, updates } = useDevice();
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <ThemeProvider theme={theme}>
      <ScrollView
        style={{ backgroundColor: theme.colors.background }}
        contentContainerStyle={styles.content}
      >
        <EmptyState
          icon="car-wrench"
          title="Lotside hit a problem"
          message="Your saved edits and photos are still on this device, and will send after a restart."
          actionLabel="Restart"
          onAction={() => updates.restartApp()}
        />
      </ScrollView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
