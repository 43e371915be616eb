import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import TransferSteps from './TransferSteps';

export default function ImportExportScreen() {
  const { location } = useCurrentLocation();
  // The key keeps a file that was reviewed for one location from being imported into another.
  return <TransferSteps key={location.id} />;
}
