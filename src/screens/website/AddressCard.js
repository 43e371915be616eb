import { useNavigation } from '@react-navigation/native';
import { Divider } from 'react-native-paper';

import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import AddressRow from './AddressRow';

export default function AddressCard({ website }) {
  const navigation = useNavigation();
  return (
    <Card padded={false}>
      <AddressRow icon="link-variant" title="Listing page" url={website.listingPageUrl} />
      <Divider />
      <AddressRow icon="code-json" title="JSON for your website" url={website.listingsJsonUrl} />
      <Divider />
      <AddressRow
        icon="google"
        title="Google Vehicle Ads feed"
        url={website.googleFeedUrl}
        missingFields={website.googleMissingFields}
      />
      <Divider />
      <AddressRow
        icon="facebook"
        title="Meta inventory feed"
        url={website.metaFeedUrl}
        missingFields={website.metaMissingFields}
      />
      <Divider />
      <ListRow
        icon="storefront-outline"
        title="Store details"
        subtitle="Phone, address, store code"
        onPress={() => navigation.navigate('LocationDetails')}
      />
    </Card>
  );
}
