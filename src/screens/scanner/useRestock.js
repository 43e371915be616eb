import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useToast } from '../../hooks/useToast';
import { useVehicleActions } from '../../hooks/useVehicleActions';
import { useOpenVehicle } from './useOpenVehicle';

/** `restockVehicle()` returns a sold or archived `vehicle` to Draft, and opens its Specs. */
export function useRestock(vehicle) {
  const openVehicle = useOpenVehicle();
  const toast = useToast();
  const { changeStatus } = useVehicleActions();
  // A sold vehicle reaches Draft through Archived. A retry resumes after the step that succeeded.
  const isArchivedRef = useRef(vehicle.status === 'archived');

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      if (!isArchivedRef.current) await changeStatus(vehicle.id, 'archive');
      isArchivedRef.current = true;
      await changeStatus(vehicle.id, 'restore');
    },
  });

  function handleSuccess() {
    toast.showInfo('Back in stock. Update the mileage, price and photos.');
    openVehicle(vehicle.id, 'specs');
  }

  return {
    isPending,
    error,
    restockVehicle: () => mutate(undefined, { onSuccess: handleSuccess }),
  };
}
