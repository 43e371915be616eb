import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

export default function ButtonRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.sm,
  },
});
