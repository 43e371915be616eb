import { useCallback, useState } from 'react';

import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useConfirmDiscard } from '../../hooks/useUnsavedChanges';

/**
 * Holds the detail pane's `selection`, `{vehicleId, tab}` or null. Changing it asks about unsaved
 * edits. In a window too narrow for both, the pane covers the list and Android's back closes it.
 */
export function useDetailPane() {
  const { isTablet: isSplit } = useBreakpoint();
  const confirmDiscard = useConfirmDiscard();
  const [selection, setSelection] = useState(null);
  const isListCovered = selection !== null && !isSplit;

  const changeSelection = useCallback(
    async (nextSelection) => {
      if (nextSelection?.vehicleId === selection?.vehicleId) return;
      if (await confirmDiscard()) setSelection(nextSelection);
    },
    [confirmDiscard, selection],
  );

  const clearSelection = useCallback(() => changeSelection(null), [changeSelection]);
  useHardwareBack(isListCovered ? clearSelection : null);

  return { selection, changeSelection, clearSelection, isSplit, isListCovered };
}
