import { StyleSheet, View } from 'react-native';

import AppButton from '../../components/AppButton';
import Notice from '../../components/Notice';
import { spacing } from '../../constants/theme';
import { describeError, summarizeChanges } from './changeText';

/** A rejected change, or one that keeps getting a server error. `onFix` replaces `onRetry`. */
export default function ChangeErrorNotice({ change, onFix, onRetry, onDiscard }) {
  const [{ text }] = summarizeChanges([change]);
  const isRejected = change.state === 'failed';
  return (
    <View style={styles.container}>
      <Notice
        tone={isRejected ? 'danger' : 'warning'}
        title={`${isRejected ? 'Not saved' : 'Still trying'}: ${text}`}
        message={describeError(change.error)}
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
