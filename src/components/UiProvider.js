import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { fixedColors } from '../constants/theme';
import { useActiveTheme } from '../hooks/useActiveTheme';
import ConfirmProvider from './ConfirmProvider';
import ToastHost from './ToastHost';

/** Provides the theme, and draws toasts and the confirmation dialog above `children`. */
export default function UiProvider({ children }) {
  const theme = useActiveTheme();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={theme}>
            <ConfirmProvider>
              {/* In landscape, the window beside a camera cutout stays black. */}
              <SafeAreaView edges={['left', 'right']} style={styles.fill}>
                <View style={[styles.fill, { backgroundColor: theme.colors.background }]}>
                  {children}
                </View>
              </SafeAreaView>
              <ToastHost />
            </ConfirmProvider>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: fixedColors.media },
  fill: { flex: 1 },
});
