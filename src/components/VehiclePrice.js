import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { getEffectivePrice, isSpecialActive } from '../utils/pricing';
import { formatVehiclePrice } from '../utils/vehicleText';
import AppText from './AppText';
import Icon from './Icon';

/** The price that applies on `localDate`, marked with a tag while it is a special. */
export default function VehiclePrice({ vehicle, localDate, variant }) {
  const hasPrice = getEffectivePrice(vehicle, localDate) !== null;
  return (
    <View style={styles.row}>
      <AppText variant={hasPrice ? variant : 'label'} color={hasPrice ? 'text' : 'textSecondary'}>
        {formatVehiclePrice(vehicle, localDate)}
      </AppText>
      {isSpecialActive(vehicle, localDate) && <Icon name="tag" size={16} color="accent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
