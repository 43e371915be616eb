import { ActivityIndicator } from 'react-native-paper';

import AppButton from '../../components/AppButton';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { formatVehicleTitle } from '../../utils/vehicleText';

const ICON_SIZE = 28;

function getRowProps({ data: decodedVin, error, isFetching, refetch }) {
  if (decodedVin?.model) {
    return {
      leading: <Icon name="check-circle" size={ICON_SIZE} color="success" />,
      title: formatVehicleTitle(decodedVin),
      subtitle: 'Decoded from the VIN',
    };
  }
  if (isFetching) {
    return {
      leading: <ActivityIndicator size={ICON_SIZE} />,
      title: 'Decoding the VIN…',
      subtitle: 'You can start with the mileage.',
    };
  }
  if (error?.code === 'offline') {
    return {
      leading: <Icon name="cloud-off-outline" size={ICON_SIZE} color="warning" />,
      title: "You're offline",
      subtitle: 'Create the draft now. Blank fields fill in from the VIN when you reconnect.',
    };
  }
  return {
    leading: <Icon name="help-circle-outline" size={ICON_SIZE} color="warning" />,
    title: "This VIN didn't decode",
    subtitle: 'Fill in the year, make and model below.',
    trailing: error && <AppButton variant="text" label="Retry" onPress={() => refetch()} />,
  };
}

/** Shows the state of `decodeQuery` in one row, so that a late result does not move the form. */
export default function DecodeSummary({ decodeQuery }) {
  return (
    <Card padded={false} aria-live="polite">
      <ListRow {...getRowProps(decodeQuery)} />
    </Card>
  );
}
