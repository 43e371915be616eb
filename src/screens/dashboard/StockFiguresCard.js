import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { hasPermission } from '../../constants/roles';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { formatMoney } from '../../utils/money';
import { formatCount, formatInteger } from '../../utils/numbers';
import { sumVehicleField } from '../../utils/stockSummary';

function buildValueFigure(label, vehicles, fieldName) {
  const { total, vehicleCount } = sumVehicleField(vehicles, fieldName);
  if (vehicleCount === 0)
    return { label, value: '—', note: "Set it on each vehicle's Pricing tab" };
  return {
    label,
    value: formatMoney(total),
    note: `From ${formatInteger(vehicleCount)} of ${formatCount(vehicles.length, 'vehicle')}`,
  };
}

function buildPublishTimeFigure({ data, error }) {
  const label = 'Stock-in to publish';
  if (!data) {
    const errorNote = error?.code === 'offline' ? 'Connect to see this' : 'Pull down to try again';
    return { label, value: '—', note: error ? errorNote : 'Loading…' };
  }
  if (data.medianDaysToPublish === null) {
    return { label, value: '—', note: 'Nothing published in the last 90 days' };
  }
  return {
    label,
    value:
      data.medianDaysToPublish === 0 ? 'Same day' : formatCount(data.medianDaysToPublish, 'day'),
    note: 'Median of the last 90 days',
  };
}

export default function StockFiguresCard({ vehicles, statisticsQuery, style }) {
  const { role } = useCurrentLocation();
  const figures = [
    buildPublishTimeFigure(statisticsQuery),
    buildValueFigure('Inventory value at list', vehicles, 'listPrice'),
    hasPermission(role, 'viewDealerCost') &&
      buildValueFigure('Inventory value at cost', vehicles, 'dealerCost'),
  ].filter(Boolean);

  return (
    <Card style={style}>
      {figures.map(({ label, value, note }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <View accessible style={styles.figure}>
            <AppText variant="label" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="headline">{value}</AppText>
            <AppText variant="caption" color="textSecondary">
              {note}
            </AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, justifyContent: 'center' },
});
