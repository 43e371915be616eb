import { Pressable, StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { fixedColors, radii, sizes, spacing } from '../../constants/theme';

export default function ViewerAction({ icon, label, disabled = false, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.action,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color="onMedia" />
      <AppText variant="small" color="onMedia" align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: fixedColors.mediaControl },
  disabled: { opacity: 0.4 },
});
