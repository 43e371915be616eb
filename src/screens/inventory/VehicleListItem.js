import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import PhotoCountBadge from '../../components/PhotoCountBadge';
import RemoteImage from '../../components/RemoteImage';
import StatusBadge from '../../components/StatusBadge';
import SyncStateBadge from '../../components/SyncStateBadge';
import VehiclePrice from '../../components/VehiclePrice';
import { STATUS_LABELS } from '../../constants/labels';
import { PHOTO_ASPECT_RATIO } from '../../constants/photos';
import { radii, spacing } from '../../constants/theme';
import { SYNC_STATE_LABELS } from '../../constants/vehicleFields';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { formatCount } from '../../utils/numbers';
import {
  formatVehicleName,
  formatVehiclePrice,
  formatVehicleSummary,
  formatVehicleTitle,
} from '../../utils/vehicleText';

function VehicleListItem({ vehicle, localDate, isSelected, onPress }) {
  const styles = useThemedStyles(createStyles);
  const summary = formatVehicleSummary(vehicle, localDate);
  const labelParts = [
    formatVehicleTitle(vehicle),
    summary,
    formatVehiclePrice(vehicle, localDate),
    formatCount(vehicle.photoCount, 'photo'),
    STATUS_LABELS[vehicle.status],
    SYNC_STATE_LABELS[vehicle.syncState],
  ];

  return (
    <Card
      testID="vehicle-row"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      padded={false}
      onPress={() => onPress(vehicle.id)}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <RemoteImage
        url={vehicle.thumbnailUrl}
        placeholderIcon={vehicle.photoCount === 0 ? 'camera-plus-outline' : 'image-outline'}
        style={styles.thumbnail}
      >
        <PhotoCountBadge photoCount={vehicle.photoCount} />
      </RemoteImage>
      <View style={styles.details}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {formatVehicleName(vehicle)} <AppText color="textSecondary">{vehicle.trim}</AppText>
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
        <View style={styles.footer}>
          <VehiclePrice vehicle={vehicle} localDate={localDate} variant="heading" />
          <View style={styles.badges}>
            <SyncStateBadge syncState={vehicle.syncState} />
            <StatusBadge status={vehicle.status} />
          </View>
        </View>
      </View>
    </Card>
  );
}

export default memo(VehicleListItem);

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm + spacing.xs,
      marginBottom: spacing.sm,
      padding: spacing.sm,
    },
    selectedCard: { borderColor: colors.accent, borderWidth: 2, padding: spacing.sm - 1 },
    thumbnail: {
      width: '30%',
      maxWidth: 120,
      aspectRatio: PHOTO_ASPECT_RATIO,
      borderRadius: radii.control,
    },
    details: { flex: 1, gap: spacing.xs / 2 },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.xs,
    },
    badges: {
      flexDirection: 'row',
      flexShrink: 1,
      flexWrap: 'wrap',
      gap: spacing.xs,
      marginLeft: 'auto',
    },
  });
