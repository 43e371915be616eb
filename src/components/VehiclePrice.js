import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { formatMoney } from '../utils/money';
import { getEffectivePrice, isSpecialActive } from '../utils/pricing';
import { formatVehiclePrice } from '../utils/vehicleText';
import AppText from './AppText';

/** The price that applies on `localDate`. During a special, the list price follows, struck out. */
export default function VehiclePrice({ vehicle, localDate, variant }) {
  const hasPrice = getEffectivePrice(vehicle, localDate) !== null;
  return (
    <View style={styles.row}>
      <AppText variant={hasPrice ? variant : 'label'} color={hasPrice ? 'text' : 'textSecondary'}>
        {formatVehiclePrice(vehicle, localDate)}
      </AppText>
      {isSpecialActive(vehicle, localDate) && (
        <AppText
          variant="small"
          color="textSecondary"
          aria-label={`Was ${formatMoney(vehicle.listPrice)}`}
          style={styles.listPrice}
        >
          {formatMoney(vehicle.listPrice)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  listPrice: { textDecorationLine: 'line-through' },
});
