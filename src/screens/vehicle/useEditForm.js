import { useConfirm } from '../../hooks/useConfirm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../hooks/useToast';
import { useConfirmDiscard } from '../../hooks/useUnsavedChanges';
import { useVehicleActions } from '../../hooks/useVehicleActions';
import { useVehicleEditor } from '../../hooks/useVehicleEditor';
import { useVehicleForm } from '../../hooks/useVehicleForm';
import { describeRequirements, getClearedPublishFields } from '../../utils/publishing';

/** A form that edits the `fieldNames` of `vehicle`. `saveEdits` resolves to whether it saved. */
export function useEditForm(vehicle, fieldNames) {
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { changeStatus } = useVehicleActions();
  const { form, isDirty, submitForm, resetForm } = useVehicleForm(vehicle, fieldNames);
  const { savePatch } = useVehicleEditor(vehicle, isDirty);

  async function applyPatch(patch) {
    const clearedFieldNames = getClearedPublishFields(vehicle, patch);
    if (clearedFieldNames.length > 0) {
      const isConfirmed = await confirm({
        title: 'Unpublish this vehicle?',
        message: `A published vehicle needs ${describeRequirements(clearedFieldNames)}. To save this change, take the vehicle off your website.`,
        confirmLabel: 'Unpublish and save',
        cancelLabel: 'Keep editing',
      });
      if (!isConfirmed) return false;
      await changeStatus(vehicle.id, 'unpublish');
    }

    if (Object.keys(patch).length > 0) await savePatch(patch);
    resetForm(patch);
    toast.showSuccess(isOnline ? 'Saved' : 'Saved. It will sync when you reconnect.');
    return true;
  }

  async function discardEdits() {
    if (await confirmDiscard()) resetForm();
  }

  return { form, isDirty, saveEdits: () => submitForm(applyPatch), discardEdits };
}
