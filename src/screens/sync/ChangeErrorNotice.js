import { StyleSheet, View } from 'react-native';

import AppButton from '../../components/AppButton';
import Notice from '../../components/Notice';
import { spacing } from '../../constants/theme';
import { describeChanges, describeError } from './changeText';

/** Changes that were rejected, or keep failing, for one reason. `onFix` replaces `onRetry`. */
export default function ChangeErrorNotice({ changes, onFix, onRetry, onDiscard }) {
  const [{ state, error }] = changes;
  const isRejected = state === 'failed';
  return (
    <View style={styles.container}>
      <Notice
        tone={isRejected ? 'danger' : 'warning'}
        title={`${isRejected ? 'Not saved' : 'Still trying'}: ${describeChanges(changes)}`}
        message={describeError(error)}
      />
      <View style={styles.actions}>
        <AppButton variant="text" label="Discard" onPress={onDiscard} />
        <AppButton variant="outlined" label={onFix ? 'Fix' : 'Retry'} onPress={onFix ?? onRetry} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
