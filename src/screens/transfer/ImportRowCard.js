import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import { IMPORT_ACTION_BADGES } from '../../constants/importLabels';
import { spacing } from '../../constants/theme';
import { getFieldLabel } from '../../constants/vehicleFields';
import { formatImportError } from '../../utils/imports';
import { formatMoney } from '../../utils/money';
import { formatCount, formatMileage } from '../../utils/numbers';
import { hasValue } from '../../utils/values';
import { formatVehicleTitle } from '../../utils/vehicleText';
import ListItemColumn from './ListItemColumn';

function formatRowSummary({ rowNumber, vehicle, newPhotoCount }) {
  return [
    `Row ${rowNumber}`,
    vehicle.stockNumber,
    hasValue(vehicle.mileage) && formatMileage(vehicle.mileage),
    hasValue(vehicle.listPrice) && formatMoney(vehicle.listPrice),
    newPhotoCount > 0 && `+${formatCount(newPhotoCount, 'photo')}`.replace(' ', '\u00A0'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export default function ImportRowCard({ row, onPress }) {
  return (
    <ListItemColumn>
      <Card testID="import-row" onPress={() => onPress(row)} style={styles.card}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {formatVehicleTitle(row.vehicle) || 'No VIN'}
          </AppText>
          <Badge {...IMPORT_ACTION_BADGES[row.action]} />
        </View>
        <AppText variant="caption" color="textSecondary">
          {formatRowSummary(row)}
        </AppText>
        {row.changedFieldNames.length > 0 && (
          <AppText variant="caption">
            Changes: {row.changedFieldNames.map(getFieldLabel).join(', ')}
          </AppText>
        )}
        {row.errors.length > 0 && (
          <AppText variant="caption" color="danger">
            {row.errors.map(formatImportError).join('\n')}
          </AppText>
        )}
      </Card>
    </ListItemColumn>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
});
