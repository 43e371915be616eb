import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import { radii, sizes } from '../constants/theme';
import { useColors } from '../hooks/useThemedStyles';

/** `label` is read by screen readers, and `color` is the name of a color token. */
export default function AppIconButton({ label, color = 'textSecondary', style, ...buttonProps }) {
  const colors = useColors();
  return (
    <IconButton
      accessibilityLabel={label}
      iconColor={colors[color]}
      style={[styles.button, style]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    margin: 0,
  },
});
