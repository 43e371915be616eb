import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { spacing } from '../constants/theme';
import ToastMessage from './ToastMessage';

function createToastRenderer(icon) {
  return function renderToast({ text1, isVisible }) {
    return isVisible ? <ToastMessage icon={icon} message={text1} /> : null;
  };
}

const TOAST_CONFIG = {
  success: createToastRenderer('check-circle'),
  info: createToastRenderer('information'),
  error: createToastRenderer('alert'),
};

/** Shows toasts over the header, where they hide no content and no keyboard hides them. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} position="top" topOffset={insets.top + spacing.sm} />;
}
