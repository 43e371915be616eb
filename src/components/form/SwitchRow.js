import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { sizes, spacing } from '../../constants/theme';
import AppText from '../AppText';
import PressableOpacity from '../PressableOpacity';

/** The whole row is the touch target and the accessible control; the switch only shows `value`. */
export default function SwitchRow({ label, hint, value, onChange, disabled = false }) {
  return (
    <PressableOpacity
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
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
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
