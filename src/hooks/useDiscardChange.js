import { useConfirm } from './useConfirm';
import { useEngine } from './useEngine';
import { useToast } from './useToast';

const DRAFT_PROMPT = {
  title: 'Discard this draft?',
  message: "Its photos and edits are discarded too. This can't be undone.",
};
const CHANGE_PROMPT = { title: 'Discard this change?', message: "This can't be undone." };

/** Returns `requestDiscard(change)`, which asks first and resolves with whether it discarded. */
export function useDiscardChange() {
  const { problemActions } = useEngine();
  const confirm = useConfirm();
  const { showError } = useToast();

  return async function requestDiscard(change) {
    const prompt = change.type === 'create' ? DRAFT_PROMPT : CHANGE_PROMPT;
    if (!(await confirm({ ...prompt, confirmLabel: 'Discard' }))) {
      return false;
    }
    try {
      await problemActions.discardChange(change);
      return true;
    } catch (error) {
      showError(error.message);
      return false;
    }
  };
}
