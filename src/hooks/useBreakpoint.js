import { useWindowDimensions } from 'react-native';

import { sizes } from '../constants/theme';

/**
 * `hasDetailPane` means that a vehicle opens inside Inventory instead of on its own screen. It does
 * not depend on the orientation, so rotating never remounts the open vehicle's forms. `isTablet`
 * also needs the width for two panes, and is false for a phone in landscape.
 */
export function useBreakpoint() {
  const { width, height } = useWindowDimensions();
  const hasDetailPane = Math.min(width, height) >= sizes.tabletMinShortSide;
  return {
    hasDetailPane,
    isTablet: hasDetailPane && width >= sizes.tabletMinWidth,
    hasPermanentDrawer: width >= sizes.permanentDrawerMinWidth,
  };
}
