import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import PressableOpacity from '../../components/PressableOpacity';
import { radii, spacing } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';

/** One side of a field's comparison. */
export default function ValueOption({ title, value, author, isSelected, onPress, style }) {
  const styles = useThemedStyles(createStyles);
  const attribution = author && `by ${author}`;
  return (
    <PressableOpacity
      role="radio"
      aria-checked={isSelected}
      aria-label={[title, value, attribution].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption, style]}
    >
      <View style={styles.titleRow}>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={20}
          color={isSelected ? 'accent' : 'inputBorder'}
        />
        <AppText
          variant="label"
          color={isSelected ? 'accent' : 'textSecondary'}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <AppText variant="bodyStrong">{value}</AppText>
      {attribution ? (
        <AppText variant="small" color="textSecondary">
          {attribution}
        </AppText>
      ) : null}
    </PressableOpacity>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    option: {
      gap: spacing.xs,
      borderColor: colors.border,
      borderRadius: radii.control,
      borderWidth: 2,
      padding: spacing.sm + spacing.xs,
    },
    selectedOption: { borderColor: colors.accent },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    title: { flexShrink: 1 },
  });
