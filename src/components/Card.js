import { Pressable, StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppText from './AppText';
import Badge from './Badge';

/**
 * `badge` holds the props of a `Badge` beside the title. `padded={false}` is for a card of
 * `ListRow`s, which bring their own padding.
 */
export default function Card({
  title,
  badge,
  padded = true,
  onPress,
  style,
  children,
  ...viewProps
}) {
  const styles = useThemedStyles(createStyles);
  const cardStyle = [styles.card, padded && styles.padded, style];
  const content = (
    <>
      {title ? (
        <View style={[styles.titleRow, !padded && styles.insetTitleRow]}>
          <AppText variant="bodyStrong" role="heading" style={styles.title}>
            {title}
          </AppText>
          {badge ? <Badge {...badge} /> : null}
        </View>
      ) : null}
      {children}
    </>
  );

  if (!onPress) {
    return (
      <View style={cardStyle} {...viewProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
      {...viewProps}
    >
      {content}
    </Pressable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.card,
      borderWidth: 1,
      overflow: 'hidden',
    },
    padded: { padding: spacing.md, gap: spacing.sm },
    titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    title: { flexGrow: 1, flexShrink: 1 },
    insetTitleRow: { padding: spacing.md, paddingBottom: spacing.xs },
    pressed: { backgroundColor: colors.surfaceMuted },
  });
