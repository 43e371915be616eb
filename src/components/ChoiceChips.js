import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { toggleValue } from '../utils/selection';
import AppText from './AppText';

/**
 * `options` is `[{value, label}]`. With `multiple`, `value` and the argument of `onChange` are
 * arrays. The chips wrap, or with `scrollable` stay on one line.
 */
export default function ChoiceChips({
  label,
  options,
  value,
  onChange,
  multiple = false,
  scrollable = false,
  style,
}) {
  const styles = useThemedStyles(createStyles);
  const chips = (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.row, !scrollable && styles.wrapped, style]}
    >
      {options.map((option) => {
        const isSelected = multiple ? value.includes(option.value) : value === option.value;
        return (
          <Pressable
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(multiple ? toggleValue(value, option.value) : option.value)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText variant="label" color={isSelected ? 'onAccentSurface' : 'text'}>
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );

  if (!scrollable) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    scrollView: { flexGrow: 0, flexShrink: 0 },
    row: { flexDirection: 'row', columnGap: 6 },
    wrapped: { flexWrap: 'wrap' },
    target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
    pressed: { opacity: 0.6 },
    chip: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.pill,
      borderWidth: 1,
      paddingHorizontal: spacing.sm + spacing.xs,
      paddingVertical: spacing.sm,
    },
    selectedChip: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
  });
