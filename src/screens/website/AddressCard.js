import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { Divider } from 'react-native-paper';

import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import CopyRow from './CopyRow';

const ADDRESSES = [
  { fieldName: 'listingPageUrl', icon: 'link-variant', title: 'Listing page' },
  { fieldName: 'listingsJsonUrl', icon: 'code-json', title: 'JSON for your website' },
  { fieldName: 'googleFeedUrl', icon: 'google', title: 'Google Vehicle Ads feed' },
  { fieldName: 'metaFeedUrl', icon: 'facebook', title: 'Meta inventory feed' },
];

/** Keeps the host and the end of the path, which tell the addresses apart. */
function abbreviateUrl(url) {
  return url
    .replace(/^https?:\/\//, '')
    .replace(/(public\/locations\/)?[\da-f-]{36}(\/feeds)?/, '…');
}

export default function AddressCard({ website }) {
  const navigation = useNavigation();
  return (
    <Card padded={false}>
      {ADDRESSES.map(({ fieldName, icon, title }) => (
        <Fragment key={fieldName}>
          <CopyRow
            icon={icon}
            title={title}
            subtitle={abbreviateUrl(website[fieldName])}
            value={website[fieldName]}
          />
          <Divider />
        </Fragment>
      ))}
      <ListRow
        icon="store-outline"
        title="Store details"
        subtitle="The feeds need your address, coordinates and store code."
        onPress={() => navigation.navigate('LocationDetails')}
      />
    </Card>
  );
}
