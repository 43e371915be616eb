import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { sizes } from '../constants/theme';
import Notice from './Notice';

// Clears the tab bar with the action bar or the floating button above it.
const BOTTOM_OFFSET = 148;

function createToastRenderer(tone) {
  return function renderToast({ text1, isVisible }) {
    return isVisible ? <Notice tone={tone} title={text1} style={styles.toast} /> : null;
  };
}

const TOAST_CONFIG = {
  success: createToastRenderer('success'),
  info: createToastRenderer('info'),
  error: createToastRenderer('danger'),
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '90%',
    maxWidth: sizes.dialogMaxWidth,
    boxShadow: '0 4px 16px rgba(3, 7, 18, 0.28)',
  },
});
