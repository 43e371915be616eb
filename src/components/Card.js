import { Pressable, StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppText from './AppText';

/** `padded={false}` is for a card of `ListRow`s, which bring their own padding. */
export default function Card({ title, padded = true, onPress, style, children, ...viewProps }) {
  const styles = useThemedStyles(createStyles);
  const cardStyle = [styles.card, padded && styles.padded, style];
  const content = (
    <>
      {title ? (
        <AppText variant="bodyStrong" role="heading" style={!padded && styles.insetTitle}>
          {title}
        </AppText>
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
    insetTitle: { padding: spacing.md, paddingBottom: spacing.xs },
    pressed: { backgroundColor: colors.surfaceMuted },
  });
