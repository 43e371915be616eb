import { useContext } from 'react';

import { ConfirmContext } from '../context/ConfirmContext';

/**
 * Returns `confirm({title, message, confirmLabel, cancelLabel})`, which opens a dialog and resolves
 * to true only if the user confirms. `cancelLabel: null` leaves a single button.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
