import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { radii, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import OverlayPortal from './OverlayPortal';

export default function AppDialog({ visible, title, onDismiss, actions, children }) {
  const width = Math.min(useWindowDimensions().width - spacing.xxl, sizes.dialogMaxWidth);
  return (
    <OverlayPortal>
      <Dialog visible={visible} onDismiss={onDismiss} style={[styles.dialog, { width }]}>
        <View role="dialog" aria-label={title} style={styles.body}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </Dialog>
    </OverlayPortal>
  );
}

const styles = StyleSheet.create({
  // Sized like BottomSheet, for the same reason.
  dialog: {
    alignSelf: 'center',
    flexShrink: 1,
    maxHeight: '100%',
    marginHorizontal: 0,
    marginVertical: spacing.md,
    borderRadius: radii.sheet,
  },
  body: { flexShrink: 1, gap: spacing.sm, marginTop: 0, padding: spacing.lg },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
