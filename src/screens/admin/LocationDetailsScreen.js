import Screen from '../../components/Screen';

export default function LocationDetailsScreen() {
  return <Screen title="Store details" />;
}
