import { StyleSheet, View } from 'react-native';

import AppButton from '../../components/AppButton';
import StatusBadge from '../../components/StatusBadge';
import SyncStateBadge from '../../components/SyncStateBadge';
import VehiclePrice from '../../components/VehiclePrice';
import { spacing } from '../../constants/theme';
import { useLocalDate } from '../../hooks/useLocalDate';
import { usePhotos } from '../../hooks/usePhotos';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { formatCount } from '../../utils/numbers';
import { countUnsentPhotos } from '../../utils/photos';
import { getStatusActions } from '../../utils/publishing';
import { STATUS_ACTIONS } from './statusActions';

/** The vehicle's price and status, beside the main transition for that status. */
export default function StatusRow({ vehicle, hasUnsavedEdits, isChanging, onAction }) {
  const styles = useThemedStyles(createStyles);
  const localDate = useLocalDate();
  const unsentCount = countUnsentPhotos(usePhotos(vehicle.id).photos);
  const [action] = getStatusActions(vehicle.status);
  const isPublish = action === 'publish';

  function getButtonLabel() {
    // A status change first uploads the vehicle's photos, which can take minutes on a weak signal.
    if (isChanging && unsentCount > 0) return `${formatCount(unsentCount, 'photo')} left`;
    return isPublish && hasUnsavedEdits ? 'Save & publish' : STATUS_ACTIONS[action].label;
  }

  return (
    <View testID="vehicle-status" style={styles.row}>
      <View style={styles.summary}>
        <VehiclePrice vehicle={vehicle} localDate={localDate} variant="title" />
        <View style={styles.badges}>
          <StatusBadge status={vehicle.status} />
          <SyncStateBadge syncState={vehicle.syncState} />
        </View>
      </View>
      <AppButton
        variant={isPublish ? 'primary' : 'outlined'}
        label={getButtonLabel()}
        loading={isChanging}
        onPress={() => onAction(action)}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      backgroundColor: colors.surface,
      paddingHorizontal: spacing.md,
      paddingTop: spacing.sm,
    },
    // Equally tall with and without a price, so that saving the first one does not move the form.
    summary: { flex: 1, justifyContent: 'center', minHeight: 52, gap: spacing.xs / 2 },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  });
