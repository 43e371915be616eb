import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppText from './AppText';
import Icon from './Icon';

function describeLastSync(lastSyncedAt) {
  if (!lastSyncedAt) return 'Not synced yet';
  return `Last synced ${format(lastSyncedAt, isToday(lastSyncedAt) ? 'h:mm a' : 'MMM d, h:mm a')}`;
}

/** Renders nothing while the device is online. */
export default function OfflineBanner() {
  const styles = useThemedStyles(createStyles);
  const { isOnline, lastSyncedAt } = useSyncStatus();
  if (isOnline) return null;
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="warning" />
      <AppText variant="label" color="warning" style={styles.text}>
        Offline · {describeLastSync(lastSyncedAt)}
      </AppText>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      backgroundColor: colors.warningSurface,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    text: { flex: 1 },
  });
