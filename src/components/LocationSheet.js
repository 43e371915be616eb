import { ROLE_LABELS } from '../constants/labels';
import { useCurrentLocation } from '../hooks/useCurrentLocation';
import { useConfirmDiscardAll } from '../hooks/useUnsavedChanges';
import SearchablePicker from './SearchablePicker';

export default function LocationSheet({ visible, onDismiss }) {
  const { location: currentLocation, memberships, selectLocation } = useCurrentLocation();
  const confirmDiscardAll = useConfirmDiscardAll();

  async function handleChange(locationId) {
    if (locationId !== currentLocation.id && (await confirmDiscardAll()))
      selectLocation(locationId);
  }

  return (
    <SearchablePicker
      visible={visible}
      title="Switch store"
      options={memberships.map(({ location, role }) => ({
        value: location.id,
        label: location.name,
        description: `${location.city} · ${ROLE_LABELS[role]}`,
      }))}
      value={currentLocation.id}
      onChange={handleChange}
      onDismiss={onDismiss}
    />
  );
}
