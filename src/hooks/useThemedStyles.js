import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

/** Returns the color tokens of the active theme. */
export function useColors() {
  return useTheme().colors;
}

/** Returns `createStyles(colors)` for the active theme. Declare `createStyles` at module level. */
export function useThemedStyles(createStyles) {
  const colors = useColors();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
