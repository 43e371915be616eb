import OfflineBanner from '../../components/OfflineBanner';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { useActivity } from '../../hooks/useActivity';
import { useVehicle } from '../../hooks/useVehicle';
import { formatVehicleTitle } from '../../utils/vehicleText';
import ActivityList from './ActivityList';

/** Shows one vehicle's history when the route has a `vehicleId`, and the location's otherwise. */
export default function ActivityScreen({ route }) {
  const vehicleId = route.params?.vehicleId;
  const { vehicle } = useVehicle(vehicleId);
  const query = useActivity(vehicleId);
  return (
    <Screen title="Activity" subtitle={vehicle ? formatVehicleTitle(vehicle) : undefined}>
      <OfflineBanner />
      <QueryState query={query}>
        {() => <ActivityList query={query} showsVehicles={!vehicleId} />}
      </QueryState>
    </Screen>
  );
}
