import { StyleSheet, View } from 'react-native';

import AppButton from '../../components/AppButton';
import StatusBadge from '../../components/StatusBadge';
import SyncStateBadge from '../../components/SyncStateBadge';
import VehiclePrice from '../../components/VehiclePrice';
import { spacing } from '../../constants/theme';
import { useLocalDate } from '../../hooks/useLocalDate';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { getStatusActions } from '../../utils/publishing';
import { STATUS_ACTIONS } from './statusActions';

/** The vehicle's status and price, beside the main transition for that status. */
export default function StatusRow({ vehicle, hasUnsavedEdits, isChanging, onAction }) {
  const styles = useThemedStyles(createStyles);
  const localDate = useLocalDate();
  const [action] = getStatusActions(vehicle.status);
  const isPublish = action === 'publish';

  return (
    <View testID="vehicle-status" style={styles.row}>
      <View style={styles.summary}>
        <View style={styles.badges}>
          <StatusBadge status={vehicle.status} />
          <SyncStateBadge syncState={vehicle.syncState} />
        </View>
        <VehiclePrice vehicle={vehicle} localDate={localDate} variant="title" />
      </View>
      <AppButton
        variant={isPublish ? 'primary' : 'outlined'}
        label={isPublish && hasUnsavedEdits ? 'Save & publish' : STATUS_ACTIONS[action].label}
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
      // Fits two stacked badges, so that a queued change does not move the form below.
      minHeight: 60,
      backgroundColor: colors.surface,
      paddingHorizontal: spacing.md,
      paddingTop: spacing.sm,
    },
    summary: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    badges: { alignItems: 'flex-start', gap: spacing.xs / 2 },
  });
