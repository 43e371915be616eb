import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';

/** Draws `children` over the navigator, in the part of the window that the keyboard leaves free. */
export default function OverlayPortal({ children }) {
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
        <View pointerEvents="box-none" style={styles.fill}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
