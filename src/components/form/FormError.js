import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import Notice from '../Notice';

/** Shows the `errorMessage` of `useRequestForm`, if there is one. */
export default function FormError({ message }) {
  // Android announces the notice as a live region, which iOS does not have.
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? <Notice tone="danger" message={message} /> : null;
}
