import { StyleSheet, View } from 'react-native';

import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import RemoteImage from '../../components/RemoteImage';
import { radii, spacing } from '../../constants/theme';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { formatStockNumber, formatVehicleTitle } from '../../utils/vehicleText';
import ChangeErrorNotice from './ChangeErrorNotice';
import { describeConflictCause, groupChangesByError, summarizeChanges } from './changeText';

/** `group` comes from usePendingChanges. `onFix` gets a change; `onRetry` and `onDiscard`, a list. */
export default function PendingVehicleCard({ group, onCompare, onFix, onRetry, onDiscard }) {
  const { vehicle, location, changes, conflict } = group;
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
      </View>

      {summarizeChanges(changes.filter(({ error }) => !error)).map(
        ({ type, icon, text, progressText, progressColor }) => (
          <View key={type} accessible style={styles.row}>
            <Icon name={icon} size={20} />
            <AppText variant="caption" style={styles.text}>
              {text}
            </AppText>
            <AppText variant="caption" color={progressColor}>
              {progressText}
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

      {groupChangesByError(changes).map((failures) => (
        <ChangeErrorNotice
          key={failures[0].id}
          changes={failures}
          onFix={isFixable(failures[0]) ? () => onFix(failures[0]) : undefined}
          onRetry={() => onRetry(failures)}
          onDiscard={() => onDiscard(failures)}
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
