import Screen from '../../components/Screen';

export default function ImportExportScreen() {
  return <Screen title="Import and export" />;
}
