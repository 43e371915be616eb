import Screen from '../../components/Screen';

export default function VehicleListScreen() {
  return <Screen title="Inventory" />;
}
