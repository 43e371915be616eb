import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { radii, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import OverlayPortal from './OverlayPortal';

export default function AppDialog({ visible, title, onDismiss, actions, children }) {
  return (
    <OverlayPortal>
      <Dialog visible={visible} onDismiss={onDismiss} style={styles.dialog}>
        <View role="dialog" aria-label={title} style={styles.body}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </Dialog>
    </OverlayPortal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: sizes.dialogMaxWidth,
    maxHeight: '90%',
    marginHorizontal: 0,
    borderRadius: radii.sheet,
  },
  body: { flexShrink: 1, gap: spacing.sm, marginTop: 0, padding: spacing.lg },
  content: { gap: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
