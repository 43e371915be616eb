import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { buildFormValues, resolveVehicleForm } from '../utils/vehicleForm';
import { useToast } from './useToast';
import { useVehicles } from './useVehicles';

/**
 * A form for the `fieldNames` of `vehicle`. When `vehicle` changes, unedited fields follow it and
 * edited ones keep the user's text.
 *
 * `submitForm(onValid)` passes the edited fields to `onValid` and resolves to its result. It shows
 * a validation failure or a rejection to the user, and then resolves to false.
 */
export function useVehicleForm(vehicle, fieldNames) {
  const toast = useToast();
  const { vehicles: stockedVehicles } = useVehicles();
  const form = useForm({
    values: buildFormValues(vehicle, fieldNames),
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
    resolver: resolveVehicleForm,
    context: { vehicle, fieldNames, stockedVehicles },
  });

  // A live change can arrive while a save or a prompt is awaited, before `resetForm` runs.
  const latestVehicleRef = useRef(vehicle);
  useEffect(() => {
    latestVehicleRef.current = vehicle;
  }, [vehicle]);

  async function submitForm(onValid) {
    let result = false;
    const handleSubmit = form.handleSubmit(
      async (patch) => {
        Keyboard.dismiss();
        result = await onValid(patch);
      },
      () => toast.showError('Not saved. Check the marked fields.'),
    );
    await handleSubmit().catch((error) => toast.showError(error.message));
    return result;
  }

  /** Drops all edits, and shows the vehicle's latest values with `savedPatch` applied. */
  function resetForm(savedPatch) {
    const values = buildFormValues({ ...latestVehicleRef.current, ...savedPatch }, fieldNames);
    form.reset(values, { keepDirtyValues: false, keepErrors: false, keepIsSubmitted: false });
  }

  const isDirty = Object.keys(form.formState.dirtyFields).length > 0;
  return { form, isDirty, submitForm, resetForm };
}
