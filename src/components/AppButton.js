import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';

import { radii, sizes, spacing, typography } from '../constants/theme';
import { useColors } from '../hooks/useThemedStyles';

const VARIANTS = {
  primary: { mode: 'contained', fill: 'brand', text: 'onBrand' },
  outlined: { mode: 'outlined', text: 'accent' },
  text: { mode: 'text', text: 'accent' },
  mediaPrimary: { mode: 'contained', fill: 'onMedia', text: 'media' },
  mediaSecondary: { mode: 'contained', fill: 'mediaControl', text: 'onMedia' },
};

/** The `media` variants are for use over a camera or photo. `grow` shares a row's free width. */
export default function AppButton({
  label,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  grow = false,
  onPress,
  style,
  ...buttonProps
}) {
  const colors = useColors();
  const { mode, fill, text } = VARIANTS[variant];
  const isDisabled = disabled || loading;
  return (
    <Button
      mode={mode}
      icon={icon}
      loading={loading}
      disabled={isDisabled}
      onPress={onPress}
      buttonColor={colors[fill]}
      textColor={colors[text]}
      accessibilityLabel={label}
      maxFontSizeMultiplier={1.6}
      style={[
        styles.button,
        grow && styles.grow,
        !isDisabled && { borderColor: colors.accent },
        style,
      ]}
      contentStyle={styles.content}
      labelStyle={[styles.label, (icon || loading) && styles.labelAfterIcon]}
      {...buttonProps}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control, maxWidth: '100%' },
  grow: { flexGrow: 1 },
  content: { minHeight: sizes.touchTarget },
  label: { ...typography.bodyStrong, marginLeft: spacing.md, marginRight: spacing.md },
  labelAfterIcon: { marginLeft: spacing.lg },
});
