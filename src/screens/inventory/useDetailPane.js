import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useBreakpoint } from '../../hooks/useBreakpoint';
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

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !isListCovered) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        changeSelection(null);
        return true;
      });
      return () => subscription.remove();
    }, [changeSelection, isListCovered]),
  );

  return { selection, changeSelection, isSplit, isListCovered };
}
