import ErrorState from '../../components/ErrorState';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import { useVehicle } from '../../hooks/useVehicle';
import VehicleDetail from './VehicleDetail';

/** Shows the vehicle `vehicleId`, as a screen on a phone and as Inventory's pane on a tablet. */
export default function VehicleDetailLoader({ vehicleId, initialTab, headerProps }) {
  const { vehicle, error, refetch } = useVehicle(vehicleId);

  if (!vehicle) {
    return (
      <Screen title="Vehicle" subtitle={null} actions={null} {...headerProps}>
        {error ? <ErrorState error={error} onRetry={() => refetch()} /> : <LoadingState />}
      </Screen>
    );
  }
  return (
    <VehicleDetail
      key={vehicle.id}
      vehicle={vehicle}
      initialTab={initialTab}
      headerProps={headerProps}
    />
  );
}
