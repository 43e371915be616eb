import { StyleSheet, View } from 'react-native';

import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Notice from '../../components/Notice';
import RemoteImage from '../../components/RemoteImage';
import StatusBadge from '../../components/StatusBadge';
import { PHOTO_ASPECT_RATIO } from '../../constants/photos';
import { radii, spacing } from '../../constants/theme';
import { formatVehicleName, formatVehicleSubtitle, isInStock } from '../../utils/vehicleText';
import { useOpenVehicle } from './useOpenVehicle';
import { useRestock } from './useRestock';

/** Offers to open the vehicle that has the scanned VIN, or to restock one that had left the lot. */
export default function ExistingVehicleSheet({ vehicle, onDismiss }) {
  const openVehicle = useOpenVehicle();
  const { isPending, error, restockVehicle } = useRestock(vehicle);
  const isReturning = !isInStock(vehicle);

  return (
    <BottomSheet
      visible
      title={isReturning ? 'This vehicle was here before' : 'Already in your inventory'}
      onDismiss={onDismiss}
      actions={
        <>
          <AppButton grow variant="outlined" label="Scan another" onPress={onDismiss} />
          <AppButton grow label="Open existing" onPress={() => openVehicle(vehicle.id)} />
        </>
      }
    >
      <View style={styles.vehicle}>
        <RemoteImage url={vehicle.thumbnailUrl} style={styles.thumbnail} />
        <View style={styles.details}>
          <AppText variant="bodyStrong">{formatVehicleName(vehicle)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatVehicleSubtitle(vehicle)}
          </AppText>
          <StatusBadge status={vehicle.status} />
        </View>
      </View>
      {isReturning && (
        <>
          <AppText color="textSecondary">
            {"Back in trade? Restock it as a draft with today's stock date. Its history is kept."}
          </AppText>
          <AppButton
            variant="outlined"
            icon="restore"
            label="Restock as a draft"
            loading={isPending}
            onPress={restockVehicle}
          />
        </>
      )}
      {error && <Notice tone="danger" message={error.message} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  vehicle: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 104, aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.control },
  details: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
