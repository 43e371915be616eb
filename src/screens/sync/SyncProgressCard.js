import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { radii, spacing } from '../../constants/theme';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { formatCount } from '../../utils/numbers';

function describeNextStep({ isOnline, problemCount }) {
  if (!isOnline) return "Saved on this device. They'll go out when you have a signal.";
  if (problemCount > 0)
    return `${problemCount} ${problemCount === 1 ? 'needs' : 'need'} your review.`;
  return 'Keep Lotside open until they finish.';
}

export default function SyncProgressCard({ completedCount }) {
  const syncStatus = useSyncStatus();
  const totalCount = completedCount + syncStatus.pendingCount;
  const progressText = `${completedCount} of ${totalCount} done`;
  return (
    <Card title={`${formatCount(syncStatus.pendingCount, 'change')} to send`}>
      <AppText variant="caption" color="textSecondary">
        {describeNextStep(syncStatus)}
      </AppText>
      <View>
        <ProgressBar
          progress={completedCount / totalCount}
          aria-label={progressText}
          style={styles.progressBar}
        />
      </View>
      <AppText variant="small" color="textSecondary">
        {progressText}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  progressBar: { height: spacing.sm, borderRadius: radii.pill },
});
