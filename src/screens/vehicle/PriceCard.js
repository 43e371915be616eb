import { Divider } from 'react-native-paper';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import KeyValueRow from '../../components/KeyValueRow';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useLocalDate } from '../../hooks/useLocalDate';
import { formatMoney, sumMoney } from '../../utils/money';
import { getTotalPrice, isSpecialActive } from '../../utils/pricing';
import { hasValue } from '../../utils/values';
import { describeSpecialPeriod } from '../../utils/vehicleText';

/** Today's total price on the website for `pricing`, a vehicle or the Pricing form's values. */
export default function PriceCard({ pricing, style }) {
  const { location } = useCurrentLocation();
  const localDate = useLocalDate();
  const { docFee } = location.financeSettings;
  if (!hasValue(pricing.listPrice)) return null;

  return (
    <Card title="Website price today" style={style}>
      <KeyValueRow label="List price" value={formatMoney(pricing.listPrice)} />
      {isSpecialActive(pricing, localDate) && (
        <KeyValueRow
          label="Special"
          value={formatMoney(sumMoney([pricing.specialPrice, -pricing.listPrice]))}
          valueColor="success"
        />
      )}
      <KeyValueRow label="Doc fee" value={formatMoney(docFee)} />
      <Divider />
      <KeyValueRow
        emphasized
        label="Total price"
        value={formatMoney(getTotalPrice(pricing, localDate, docFee))}
      />
      {hasValue(pricing.specialPrice) && (
        <AppText variant="caption" color="textSecondary">
          {describeSpecialPeriod(pricing, localDate)}
        </AppText>
      )}
    </Card>
  );
}
