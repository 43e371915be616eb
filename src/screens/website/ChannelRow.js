import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import { hasPermission } from '../../constants/roles';
import { getFieldLabel } from '../../constants/vehicleFields';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { formatLocationFields } from './locationFields';

const CHANNEL_LABELS = { website: 'Website', google: 'Google feed', meta: 'Meta feed' };

function describeMissingFields({ missingVehicleFields, missingLocationFields }, role) {
  const sentences = [];
  if (missingVehicleFields.length > 0) {
    const labels = missingVehicleFields.map((name) => getFieldLabel(name).toLowerCase());
    sentences.push(`Add in Specs: ${labels.join(', ')}.`);
  }
  if (missingLocationFields.length > 0) {
    const action = hasPermission(role, 'manageLocation') ? 'Add' : 'Ask an admin to add';
    sentences.push(`${action} in Store details: ${formatLocationFields(missingLocationFields)}.`);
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
