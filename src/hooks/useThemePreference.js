import { useStore } from 'zustand';

import { useServices } from '../context/SessionContext';

/** `themePreference` is 'system', 'light' or 'dark'. */
export function useThemePreference() {
  const { preferences, session } = useServices();
  const themePreference = useStore(preferences, (state) => state.themePreference);
  return { themePreference, setThemePreference: session.setThemePreference };
}
