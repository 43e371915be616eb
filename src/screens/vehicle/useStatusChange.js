import { useState } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { useBusyFlag } from '../../hooks/useBusyFlag';
import { useConfirm } from '../../hooks/useConfirm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhotoIntake } from '../../hooks/usePhotoIntake';
import { useToast } from '../../hooks/useToast';
import { useVehicleActions } from '../../hooks/useVehicleActions';
import {
  describeMissingFields,
  getMissingPublishFields,
  getRefusedPublishFields,
  getRequirementTab,
} from '../../utils/publishing';
import { STATUS_ACTIONS } from './statusActions';
import { TAB_LABELS } from './tabLabels';

/** `runAction(action)` confirms, runs and reports a key of `STATUS_ACTIONS`. */
export function useStatusChange(vehicle, { hasUnsavedEdits, saveEdits, onOpenTab }) {
  const { haptics } = useDevice();
  const confirm = useConfirm();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { changeStatus } = useVehicleActions();
  // Unlike `vehicle.photoCount`, this includes a photo that is still being resized.
  const { photoCount } = usePhotoIntake(vehicle.id);
  const [isChanging, setIsChanging] = useState(false);
  useBusyFlag(isChanging);

  async function reportMissingFields(fieldNames) {
    const tab = getRequirementTab(fieldNames[0]);
    const isConfirmed = await confirm({
      title: 'Not ready to publish',
      message: describeMissingFields(fieldNames),
      confirmLabel: `Go to ${TAB_LABELS[tab]}`,
      cancelLabel: 'Not now',
    });
    if (isConfirmed) onOpenTab(tab, fieldNames[0]);
  }

  /**
   * Resolves to whether to send the request. Edits are saved first, so that the website never gets
   * an older price than the one on the screen. A missing field is reported here, because the
   * server's refusal would come only after every photo has uploaded.
   */
  async function preparePublish() {
    if (hasUnsavedEdits) return saveEdits();

    const missingFieldNames = isOnline ? getMissingPublishFields({ ...vehicle, photoCount }) : [];
    if (missingFieldNames.length > 0) reportMissingFields(missingFieldNames);
    return missingFieldNames.length === 0;
  }

  async function runAction(action) {
    const { label, prompt, successMessage } = STATUS_ACTIONS[action];
    if (prompt && !(await confirm({ ...prompt, confirmLabel: label }))) return;

    setIsChanging(true);
    try {
      if (action === 'publish' && !(await preparePublish())) return;
      await changeStatus(vehicle.id, action);
      haptics.notifySuccess();
      toast.showSuccess(successMessage);
    } catch (error) {
      const refusedFieldNames = getRefusedPublishFields(error);
      if (refusedFieldNames.length > 0) reportMissingFields(refusedFieldNames);
      else toast.showError(error.message);
    } finally {
      setIsChanging(false);
    }
  }

  return { isChanging, runAction };
}
