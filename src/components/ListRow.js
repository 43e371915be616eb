import { Pressable, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppText from './AppText';
import Icon from './Icon';

/** A pressable row ends in a chevron unless `trailing` is given; `trailing={null}` removes it. */
export default function ListRow({
  title,
  subtitle,
  icon,
  leading,
  onPress,
  trailing = onPress ? <Icon name="chevron-right" /> : null,
  color,
  ...rowProps
}) {
  const styles = useThemedStyles(createStyles);
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...rowProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...rowProps}
    >
      {content}
    </Pressable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.touchTarget + spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    text: { flex: 1, paddingVertical: spacing.xs },
    pressed: { backgroundColor: colors.surfaceMuted },
  });
