import { useState } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import { useVehicleActions } from '../../hooks/useVehicleActions';
import {
  describeStatusError,
  getRefusedPublishFields,
  getRequirementTab,
} from '../../utils/publishing';
import { STATUS_ACTIONS } from './statusActions';
import { TAB_LABELS } from './tabLabels';

/**
 * `runAction(action)` confirms, runs and reports a key of `STATUS_ACTIONS`. Publishing awaits
 * `saveEdits` first, so that the website never gets an older price than the one on the screen.
 */
export function useStatusChange(vehicle, { saveEdits, onOpenTab }) {
  const { haptics } = useDevice();
  const confirm = useConfirm();
  const toast = useToast();
  const { changeStatus } = useVehicleActions();
  const [isChanging, setIsChanging] = useState(false);

  async function reportFailure(error) {
    const [missingFieldName] = getRefusedPublishFields(error);
    if (!missingFieldName) {
      toast.showError(error.message);
      return;
    }

    const tab = getRequirementTab(missingFieldName);
    const isConfirmed = await confirm({
      title: 'Not ready to publish',
      message: describeStatusError(error),
      confirmLabel: `Go to ${TAB_LABELS[tab]}`,
      cancelLabel: 'Not now',
    });
    if (isConfirmed) onOpenTab(tab, missingFieldName);
  }

  async function runAction(action) {
    const { label, prompt, successMessage } = STATUS_ACTIONS[action];
    if (prompt && !(await confirm({ ...prompt, confirmLabel: label }))) return;

    setIsChanging(true);
    try {
      if (action === 'publish' && !(await saveEdits())) return;
      await changeStatus(vehicle.id, action);
      haptics.notifySuccess();
      toast.showSuccess(successMessage);
    } catch (error) {
      reportFailure(error);
    } finally {
      setIsChanging(false);
    }
  }

  return { isChanging, runAction };
}
