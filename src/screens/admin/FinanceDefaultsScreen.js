import Screen from '../../components/Screen';

export default function FinanceDefaultsScreen() {
  return <Screen title="Finance defaults" />;
}
