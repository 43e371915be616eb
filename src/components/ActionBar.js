import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { useThemedStyles } from '../hooks/useThemedStyles';
import ContentColumn from './ContentColumn';

/** The bar of main actions at the bottom of a screen. Give its buttons `grow`. */
export default function ActionBar({ onLayout, children }) {
  const styles = useThemedStyles(createStyles);
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]} onLayout={onLayout}>
      <ContentColumn style={styles.row}>{children}</ContentColumn>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.sm,
      paddingVertical: spacing.sm + spacing.xs,
    },
  });
