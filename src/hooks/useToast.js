import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function showToast(type, message, visibilityTime) {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

const toast = {
  showSuccess: (message) => showToast('success', message, 2500),
  showInfo: (message) => showToast('info', message, 4000),
  showError: (message) => showToast('error', message, 6000),
};

export function useToast() {
  return toast;
}
