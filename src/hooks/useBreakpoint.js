import { useWindowDimensions } from 'react-native';

import { sizes } from '../constants/theme';

export function useBreakpoint() {
  const { width } = useWindowDimensions();
  return {
    isTablet: width >= sizes.tabletMinWidth,
    hasPermanentDrawer: width >= sizes.permanentDrawerMinWidth,
  };
}
