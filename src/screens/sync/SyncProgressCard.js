import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { radii, spacing } from '../../constants/theme';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { formatCount } from '../../utils/numbers';

function describeNextStep({ isOnline, problemCount }) {
  if (!isOnline) return 'Saved on this device until you have a signal.';
  if (problemCount > 0)
    return `${problemCount} ${problemCount === 1 ? 'needs' : 'need'} your review.`;
  return 'Keep Lotside open until sending finishes.';
}

export default function SyncProgressCard({ completedCount, mergeableCount, onKeepMergeable }) {
  const syncStatus = useSyncStatus();
  const totalCount = completedCount + syncStatus.pendingCount;
  const progressText = `${completedCount} of ${totalCount} done`;
  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="bodyStrong" role="heading" style={styles.title}>
          {formatCount(syncStatus.pendingCount, 'change')} to send
        </AppText>
        <AppText variant="small" color="textSecondary">
          {progressText}
        </AppText>
      </View>
      <View>
        <ProgressBar
          progress={completedCount / totalCount}
          aria-label={progressText}
          style={styles.progressBar}
        />
      </View>
      <AppText variant="caption" color="textSecondary">
        {describeNextStep(syncStatus)}
        {mergeableCount > 0 &&
          ` On ${formatCount(mergeableCount, 'vehicle')}, nobody else changed your fields.`}
      </AppText>
      {mergeableCount > 0 && (
        <AppButton variant="outlined" label="Keep all with no overlap" onPress={onKeepMergeable} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  progressBar: { height: spacing.sm, borderRadius: radii.pill },
});
