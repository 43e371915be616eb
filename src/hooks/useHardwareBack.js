import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `onBack` while the screen is focused. null keeps the default. */
export function useHardwareBack(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
