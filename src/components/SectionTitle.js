import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import AppText from './AppText';

export default function SectionTitle({ title, hint }) {
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong" role="heading">
        {title}
      </AppText>
      {hint ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin halves the container's gap, which binds the title to what follows it.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: -spacing.sm,
  },
});
