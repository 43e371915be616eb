import { StyleSheet, View } from 'react-native';

import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import RemoteImage from '../../components/RemoteImage';
import SyncStateBadge from '../../components/SyncStateBadge';
import { radii, spacing } from '../../constants/theme';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { formatStockNumber, formatVehicleTitle } from '../../utils/vehicleText';
import ChangeErrorNotice from './ChangeErrorNotice';
import { describeConflictCause, summarizeChanges } from './changeText';

/** `group` comes from usePendingChanges. Each handler but `onCompare` receives a change. */
export default function PendingVehicleCard({ group, onCompare, onFix, onRetry, onDiscard }) {
  const { vehicle, location, changes, syncState, conflict } = group;
  const isCurrentLocation = useCurrentLocation().location.id === location?.id;
  const isFixable = (change) => isCurrentLocation && change.state === 'failed' && change.patch;

  return (
    <Card>
      <View style={styles.row}>
        <RemoteImage
          url={vehicle.thumbnailUrl}
          placeholderIcon="car-outline"
          style={styles.thumbnail}
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong" role="heading">
            {formatVehicleTitle(vehicle)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatStockNumber(vehicle)}
            {!isCurrentLocation && ` · ${location?.name ?? 'A store you no longer belong to'}`}
          </AppText>
        </View>
        <SyncStateBadge syncState={syncState} />
      </View>

      {summarizeChanges(changes.filter(({ error }) => !error)).map(
        ({ type, icon, text, isSending }) => (
          <View key={type} accessible style={styles.row}>
            <Icon name={icon} size={20} />
            <AppText variant="caption" style={styles.text}>
              {text}
            </AppText>
            <AppText variant="caption" color={isSending ? 'info' : 'textSecondary'}>
              {isSending ? 'Sending…' : 'Waiting'}
            </AppText>
          </View>
        ),
      )}

      {conflict && (
        <>
          <Notice tone="warning" message={describeConflictCause(conflict)} />
          <AppButton variant="outlined" label="Compare" onPress={onCompare} />
        </>
      )}

      {changes
        .filter(({ error }) => error)
        .map((change) => (
          <ChangeErrorNotice
            key={change.id}
            change={change}
            onFix={isFixable(change) ? () => onFix(change) : undefined}
            onRetry={() => onRetry(change)}
            onDiscard={() => onDiscard(change)}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  thumbnail: { width: 64, height: 48, borderRadius: radii.control, marginRight: spacing.xs },
});
