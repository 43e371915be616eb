import { useWindowDimensions } from 'react-native';

import { useBreakpoint } from './useBreakpoint';

const MIN_TABLET_SHORT_SIDE = 600;

/**
 * Returns whether a vehicle opens inside Inventory instead of on its own screen. It is true for a
 * small tablet in both orientations, so that rotating it never remounts the open vehicle's forms.
 */
export function useHasDetailPane() {
  const { width, height } = useWindowDimensions();
  const { isTablet } = useBreakpoint();
  return isTablet || Math.min(width, height) >= MIN_TABLET_SHORT_SIDE;
}
