import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import AppText from './AppText';

export default function KeyValueRow({ label, value, emphasized = false, valueColor = 'text' }) {
  return (
    <View accessible style={styles.row}>
      <AppText
        variant={emphasized ? 'bodyStrong' : 'caption'}
        color={emphasized ? 'text' : 'textSecondary'}
        style={styles.label}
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
  row: { flexDirection: 'row', gap: spacing.md },
  label: { maxWidth: '60%' },
  value: { flex: 1 },
});
