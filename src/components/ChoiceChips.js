import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { toggleValue } from '../utils/selection';
import AppText from './AppText';
import Icon from './Icon';
import PressableOpacity from './PressableOpacity';

/**
 * `options` is `[{value, label}]`. With `multiple`, `value` and the argument of `onChange` are
 * arrays. The chips wrap. With `scrollable` they share one line, and scroll if it is too short.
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
      style={[scrollable ? styles.fittedRow : styles.wrappedRow, style]}
    >
      {options.map((option) => {
        const isSelected = multiple ? value.includes(option.value) : value === option.value;
        return (
          <PressableOpacity
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(multiple ? toggleValue(value, option.value) : option.value)}
            style={[styles.target, scrollable && styles.fittedTarget]}
          >
            <View
              style={[
                styles.chip,
                scrollable && styles.fittedChip,
                isSelected && styles.selectedChip,
              ]}
            >
              {multiple && isSelected && <Icon name="check" size={16} color="onAccentSurface" />}
              <AppText variant="label" color={isSelected ? 'onAccentSurface' : 'text'}>
                {option.label}
              </AppText>
            </View>
          </PressableOpacity>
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
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    scrollView: { flexGrow: 0, flexShrink: 0 },
    scrollContent: { flexGrow: 1 },
    fittedRow: { flexGrow: 1, flexDirection: 'row', columnGap: spacing.xs },
    wrappedRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    target: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      justifyContent: 'center',
      paddingVertical: spacing.xs,
    },
    fittedTarget: { flexGrow: 1 },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.pill,
      borderWidth: 1,
      paddingHorizontal: spacing.sm + spacing.xs,
      paddingVertical: spacing.sm,
    },
    fittedChip: { paddingHorizontal: spacing.sm - 1 },
    selectedChip: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
  });
