import Screen from '../../components/Screen';

export default function VinScannerScreen() {
  return <Screen title="Scan VIN" />;
}
