import EmptyState from '../../components/EmptyState';

export default function PhotosTab() {
  return <EmptyState icon="camera-plus-outline" title="No photos yet" />;
}
