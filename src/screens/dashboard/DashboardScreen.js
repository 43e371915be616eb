import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import LoadingState from '../../components/LoadingState';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import { useVehicles } from '../../hooks/useVehicles';
import DashboardContent from './DashboardContent';

export default function DashboardScreen({ navigation }) {
  const { vehicles, isLoading, error, refetch } = useVehicles();

  function renderBody() {
    if (isLoading) return <LoadingState />;
    if (error) return <ErrorState error={error} onRetry={() => refetch()} />;
    if (vehicles.length === 0) {
      return (
        <EmptyState
          icon="view-dashboard-outline"
          title="Nothing in stock yet"
          message="Add a vehicle to see what needs photos, a price or a markdown."
          actionLabel="Scan a VIN"
          onAction={() => navigation.navigate('VinScanner')}
        />
      );
    }
    return <DashboardContent vehicles={vehicles} refetchVehicles={refetch} />;
  }

  return (
    <Screen title="Dashboard">
      <OfflineBanner />
      {renderBody()}
    </Screen>
  );
}
