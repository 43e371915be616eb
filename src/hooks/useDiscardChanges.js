import { useConfirm } from './useConfirm';
import { useEngine } from './useEngine';
import { useToast } from './useToast';

const DRAFT_PROMPT = {
  title: 'Discard this draft?',
  message: "Its photos and edits are discarded too. This can't be undone.",
};

function getPrompt(changes) {
  if (changes[0].type === 'create') return DRAFT_PROMPT;
  const subject = changes.length === 1 ? 'this change' : `these ${changes.length} changes`;
  return { title: `Discard ${subject}?`, message: "This can't be undone." };
}

/** Returns `requestDiscard(changes)`, which asks first and resolves with whether it discarded. */
export function useDiscardChanges() {
  const { problemActions } = useEngine();
  const confirm = useConfirm();
  const { showError } = useToast();

  return async function requestDiscard(changes) {
    if (!(await confirm({ ...getPrompt(changes), confirmLabel: 'Discard' }))) {
      return false;
    }
    try {
      await problemActions.discardChanges(changes);
      return true;
    } catch (error) {
      showError(error.message);
      return false;
    }
  };
}
