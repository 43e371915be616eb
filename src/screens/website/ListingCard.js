import { ActivityIndicator } from 'react-native-paper';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useListingStatus } from '../../hooks/useListingStatus';
import { formatVehicleTitle } from '../../utils/vehicleText';
import ChannelRow from './ChannelRow';
import LinkButtons from './LinkButtons';

/** Says where a published vehicle is listed, and what keeps it out of a feed. */
export default function ListingCard({ vehicle }) {
  const { location } = useCurrentLocation();
  const { data: status, error, isPending, isLoadingError, refetch } = useListingStatus(vehicle);
  return (
    <Card title="Where it's listed" padded={false}>
      {isPending && <ListRow leading={<ActivityIndicator />} title="Checking…" />}
      {isLoadingError && (
        <ListRow
          icon="cloud-alert-outline"
          title="Couldn't check the listing"
          subtitle={error.message}
          trailing={<Icon name="refresh" color="accent" />}
          onPress={() => refetch()}
        />
      )}
      {status && (
        <>
          {status.channels.map((channelStatus) => (
            <ChannelRow key={channelStatus.channel} channelStatus={channelStatus} />
          ))}
          <LinkButtons
            url={status.url}
            title={`${formatVehicleTitle(vehicle)} at ${location.name}`}
            openLabel="View listing"
          />
        </>
      )}
    </Card>
  );
}
