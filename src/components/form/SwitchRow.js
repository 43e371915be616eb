import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { sizes, spacing } from '../../constants/theme';
import AppText from '../AppText';

/** The whole row is the touch target and the accessible control; the switch only shows `value`. */
export default function SwitchRow({ label, hint, value, onChange, disabled = false }) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        ) : null}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} disabled={disabled} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  pressed: { opacity: 0.7 },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
