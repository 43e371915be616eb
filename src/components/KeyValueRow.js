import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import AppText from './AppText';

export default function KeyValueRow({ label, value, emphasized = false, valueColor = 'text' }) {
  return (
    <View accessible style={styles.row}>
      <AppText
        variant={emphasized ? 'bodyStrong' : 'caption'}
        color={emphasized ? 'text' : 'textSecondary'}
      >
        {label}
      </AppText>
      <AppText
        selectable
        variant={emphasized ? 'bodyStrong' : 'label'}
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value ?? '—'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // A value that does not fit moves to the next line whole, so an amount or a VIN never splits.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  value: { flexGrow: 1, flexShrink: 1 },
});
