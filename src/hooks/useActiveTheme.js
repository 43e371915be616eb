import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from '../constants/paperTheme';
import { useDevice } from '../context/DeviceContext';
import { useThemePreference } from './useThemePreference';

/** Returns the Paper theme for the user's preference, and applies it to system pickers and keyboards. */
export function useActiveTheme() {
  const { appearance } = useDevice();
  const { themePreference } = useThemePreference();
  const systemScheme = useColorScheme();

  useEffect(() => {
    appearance.setColorScheme(themePreference);
  }, [appearance, themePreference]);

  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  return scheme === 'dark' ? darkTheme : lightTheme;
}
