import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';

/** The line under a field: `errorMessage` if there is one, and `hint` otherwise. */
export default function FieldMessage({ errorMessage, hint }) {
  if (errorMessage) {
    return (
      <View accessible role="alert" aria-live="polite" style={styles.row}>
        <Icon name="alert-circle" size={18} color="danger" />
        <AppText variant="caption" color="danger" style={styles.text}>
          {errorMessage}
        </AppText>
      </View>
    );
  }
  if (!hint) return null;
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  text: { flex: 1 },
});
