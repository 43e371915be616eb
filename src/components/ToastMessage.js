import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppText from './AppText';
import Icon from './Icon';

// The header's two buttons stay visible and usable beside a toast.
const HEADER_BUTTONS_WIDTH = 2 * (sizes.touchTarget + spacing.xs);

export default function ToastMessage({ icon, message }) {
  const styles = useThemedStyles(createStyles);
  const { width } = useWindowDimensions();
  return (
    <View style={[styles.toast, { width: width - HEADER_BUTTONS_WIDTH }]}>
      <Icon name={icon} size={20} color="surface" />
      <AppText variant="label" color="surface" maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      maxWidth: sizes.dialogMaxWidth,
      backgroundColor: colors.text,
      borderColor: colors.mediaControl,
      borderRadius: radii.card,
      borderWidth: 1,
      boxShadow: '0 4px 16px rgba(3, 7, 18, 0.28)',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
    },
    message: { flex: 1 },
  });
