import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import { hasPermission } from '../../constants/roles';
import { getFieldLabel } from '../../constants/vehicleFields';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';

const CHANNEL_LABELS = { website: 'Website', google: 'Google feed', meta: 'Meta feed' };

const LOCATION_FIELD_LABELS = {
  streetAddress: 'street',
  region: 'state',
  postalCode: 'ZIP code',
  latitude: 'latitude',
  longitude: 'longitude',
  storeCode: 'store code',
};

function describeMissingFields({ missingVehicleFields, missingLocationFields }, role) {
  const sentences = [];
  if (missingVehicleFields.length > 0) {
    const labels = missingVehicleFields.map((name) => getFieldLabel(name).toLowerCase());
    sentences.push(`Add in Specs: ${labels.join(', ')}.`);
  }
  if (missingLocationFields.length > 0) {
    const labels = missingLocationFields.map((name) => LOCATION_FIELD_LABELS[name] ?? name);
    const action = hasPermission(role, 'manageLocation') ? 'Add' : 'Ask an admin to add';
    sentences.push(`${action} in Store details: ${labels.join(', ')}.`);
  }
  return sentences.join('\n');
}

export default function ChannelRow({ channelStatus }) {
  const { role } = useCurrentLocation();
  const { channel, isListed } = channelStatus;
  return (
    <ListRow
      title={CHANNEL_LABELS[channel] ?? channel}
      subtitle={describeMissingFields(channelStatus, role)}
      trailing={
        isListed ? (
          <Badge tone="success" icon="check" label="Listed" />
        ) : (
          <Badge tone="warning" label="Not listed" />
        )
      }
    />
  );
}
