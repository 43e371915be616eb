import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';

/** A centered, padded column of at most `maxWidth`, with the standard gap between its children. */
export default function ContentColumn({ maxWidth = sizes.formMaxWidth, style, ...viewProps }) {
  return <View style={[styles.column, { maxWidth }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', gap: spacing.md, padding: spacing.md },
});
