import Screen from '../../components/Screen';

export default function VehicleDetailScreen() {
  return <Screen title="Vehicle" />;
}
