import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useActiveTheme } from '../hooks/useActiveTheme';
import ConfirmProvider from './ConfirmProvider';
import ToastHost from './ToastHost';

/** Provides the theme, and draws toasts and the confirmation dialog above `children`. */
export default function UiProvider({ children }) {
  const theme = useActiveTheme();
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={theme}>
            <ConfirmProvider>
              {children}
              <ToastHost />
            </ConfirmProvider>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
