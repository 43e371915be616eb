import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import ToneIcon from '../../components/ToneIcon';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useVehicles } from '../../hooks/useVehicles';
import { formatCount } from '../../utils/numbers';
import LinkButtons from './LinkButtons';

export default function ListingPageCard({ url }) {
  const { location } = useCurrentLocation();
  const { vehicles } = useVehicles();
  const publishedCount = vehicles.filter((vehicle) => vehicle.status === 'published').length;
  return (
    <Card padded={false}>
      <ListRow
        leading={<ToneIcon name="web" tone={publishedCount > 0 ? 'success' : 'neutral'} />}
        title={`${formatCount(publishedCount, 'vehicle')} online`}
        subtitle="Vehicles appear on your listing page as soon as they're published."
      />
      <LinkButtons
        url={url}
        title={`Vehicles for sale at ${location.name}`}
        openLabel="View page"
      />
    </Card>
  );
}
