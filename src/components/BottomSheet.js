import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppIconButton from './AppIconButton';
import AppText from './AppText';
import OverlayPortal from './OverlayPortal';

/** `children` scroll between the fixed title and `actions`. `padded={false}` suits `ListRow`s. */
export default function BottomSheet({
  visible,
  title,
  onDismiss,
  actions,
  padded = true,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <OverlayPortal>
      <Modal
        visible={visible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={styles.modal}
        contentContainerStyle={[styles.sheet, { width: Math.min(width, sizes.formMaxWidth) }]}
      >
        <View
          role="dialog"
          aria-label={title}
          style={[styles.body, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <View style={styles.titleRow}>
            <AppText variant="heading" role="heading" style={styles.title}>
              {title}
            </AppText>
            <AppIconButton icon="close" label="Close" onPress={onDismiss} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={padded && styles.paddedContent}
          >
            {children}
          </ScrollView>
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </View>
      </Modal>
    </OverlayPortal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    modal: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: spacing.lg },
    // On iOS, Paper's Surface is two views, and `maxWidth` or a smaller `maxHeight` would clip only
    // the inner one.
    sheet: {
      alignSelf: 'center',
      flexShrink: 1,
      maxHeight: '100%',
      backgroundColor: colors.surface,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
    },
    body: { flexShrink: 1 },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      paddingRight: spacing.xs,
      paddingVertical: spacing.sm,
    },
    title: { flex: 1 },
    scrollView: { flexGrow: 0 },
    paddedContent: { gap: spacing.md, paddingHorizontal: spacing.md },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingTop: spacing.md,
    },
  });
