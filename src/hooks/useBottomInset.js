import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the padding that clears the home bar: 0 above the tab bar, which already clears it. */
export function useBottomInset() {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return tabBarHeight === undefined ? insets.bottom : 0;
}
