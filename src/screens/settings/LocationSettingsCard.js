import { useNavigation } from '@react-navigation/native';
import { Divider } from 'react-native-paper';

import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { formatCount, formatPercentage } from '../../utils/numbers';

export default function LocationSettingsCard({ location }) {
  const navigation = useNavigation();
  const { defaultTermMonths, defaultAprPct } = location.financeSettings;

  return (
    <Card title="Store settings" padded={false}>
      <ListRow
        icon="calculator-variant-outline"
        title="Finance defaults"
        subtitle={`${formatCount(defaultTermMonths, 'month')} at ${formatPercentage(defaultAprPct)} APR`}
        onPress={() => navigation.navigate('FinanceDefaults')}
      />
      <Divider />
      <ListRow
        icon="text-box-outline"
        title="Disclaimers"
        subtitle={`${location.disclaimers.length} saved`}
        onPress={() => navigation.navigate('Disclaimers')}
      />
      <Divider />
      <ListRow
        icon="storefront-outline"
        title="Store details"
        subtitle="Name, address, time zone"
        onPress={() => navigation.navigate('LocationDetails')}
      />
    </Card>
  );
}
