import { Text } from 'react-native';

import { MAX_FONT_SCALE, typography } from '../constants/theme';
import { useColors } from '../hooks/useThemedStyles';

/** `variant` is a key of `typography`, and `color` is the name of a color token. */
export default function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
