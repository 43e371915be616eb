import VehicleDetailLoader from './VehicleDetailLoader';

export default function VehicleDetailScreen({ route }) {
  return <VehicleDetailLoader vehicleId={route.params.vehicleId} initialTab={route.params.tab} />;
}
