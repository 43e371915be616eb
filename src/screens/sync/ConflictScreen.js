import { useMutation } from '@tanstack/react-query';

import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useConflict } from '../../hooks/useConflict';
import { useDiscardChanges } from '../../hooks/useDiscardChanges';
import { useToast } from '../../hooks/useToast';
import { returnToInventory } from '../../navigation/returnToInventory';
import { formatVehicleTitle } from '../../utils/vehicleText';
import ConflictForm from './ConflictForm';

export default function ConflictScreen({ navigation, route }) {
  const { conflict, location, resolveConflict } = useConflict(route.params.vehicleId);
  const requestDiscard = useDiscardChanges();
  const { showSuccess, showError } = useToast();
  const resolution = useMutation({
    mutationFn: resolveConflict,
    onError: (error) => showError(error.message),
  });

  function handleSubmit(keptFieldNames) {
    // react-query skips a callback given here if the user has left the screen meanwhile.
    resolution.mutate(keptFieldNames, { onSuccess: handleResolved });
  }

  function handleResolved() {
    if (conflict.isDuplicateVin) {
      showSuccess(`Moved to stock ${conflict.theirVehicle.stockNumber}`);
      // The previous screen may show the draft, which no longer exists.
      returnToInventory(navigation);
    } else {
      navigation.goBack();
    }
  }

  async function handleDiscardDraft() {
    if (await requestDiscard(conflict.changes)) returnToInventory(navigation);
  }

  return (
    <Screen
      title="Compare changes"
      subtitle={conflict ? formatVehicleTitle(conflict.theirVehicle) : null}
      actions={null}
    >
      {conflict ? (
        <ConflictForm
          key={conflict.theirVehicle.version}
          conflict={conflict}
          location={location}
          isSubmitting={resolution.isPending}
          onSubmit={handleSubmit}
          onDiscardDraft={handleDiscardDraft}
        />
      ) : (
        <EmptyState
          icon="check"
          title="Nothing to compare"
          message="This vehicle has no conflict."
          actionLabel="Go back"
          onAction={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
