import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useBusyFlag } from './useBusyFlag';
import { useConfirm } from './useConfirm';

const DISCARD_PROMPT = {
  title: 'Discard changes?',
  message: "You have edits that aren't saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/** One `{routeKey}` entry for each mounted form that has unsaved edits. */
const dirtyForms = new Set();

/**
 * Guards a form while `isDirty`: leaving its screen asks first, and app updates wait.
 * After a save, navigate inside `leaveWithoutPrompt(callback)`, because `isDirty` stays true until
 * the next render.
 */
export function useUnsavedChanges(isDirty) {
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();
  const confirm = useConfirm();
  const isPromptSkippedRef = useRef(false);

  useBusyFlag(isDirty);

  useEffect(() => {
    if (!isDirty) return undefined;
    const form = { routeKey };
    dirtyForms.add(form);
    return () => {
      dirtyForms.delete(form);
    };
  }, [isDirty, routeKey]);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isPromptSkippedRef.current || (await confirm(DISCARD_PROMPT))) {
      navigation.dispatch(data.action);
    }
  });

  const leaveWithoutPrompt = useCallback((navigate) => {
    isPromptSkippedRef.current = true;
    navigate();
    isPromptSkippedRef.current = false;
  }, []);

  return { leaveWithoutPrompt };
}

/**
 * Returns `confirmDiscard()`, to await before unmounting a form of the calling screen. It resolves
 * to true when that screen has no unsaved edits or the user discards them.
 */
export function useConfirmDiscard() {
  const { key: routeKey } = useRoute();
  const confirm = useConfirm();
  return useCallback(async () => {
    const isDirty = [...dirtyForms].some((form) => form.routeKey === routeKey);
    return !isDirty || confirm(DISCARD_PROMPT);
  }, [confirm, routeKey]);
}

/** Like `useConfirmDiscard`, for the forms of every mounted screen. */
export function useConfirmDiscardAll() {
  const confirm = useConfirm();
  return useCallback(async () => dirtyForms.size === 0 || confirm(DISCARD_PROMPT), [confirm]);
}
