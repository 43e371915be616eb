import { useConfirm } from './useConfirm';
import { useSession } from './useSession';
import { useSyncStatus } from './useSyncStatus';
import { useConfirmDiscardAll } from './useUnsavedChanges';

const SIGN_OUT_PROMPT = {
  title: 'Sign out?',
  message: "You'll need a connection to sign back in.",
  confirmLabel: 'Sign out',
};

const UNSENT_WORK_PROMPT = {
  title: 'Sign out with unsent work?',
  message:
    "Some edits or photos haven't been sent. They stay on this device, and nobody else sees them until you sign in here again.",
  confirmLabel: 'Sign out anyway',
  cancelLabel: 'Stay signed in',
};

/** Returns `requestSignOut()`, which signs out after the user confirms. */
export function useSignOut() {
  const { signOut } = useSession();
  const { pendingCount, problemCount } = useSyncStatus();
  const confirm = useConfirm();
  const confirmDiscardAll = useConfirmDiscardAll();

  return async function requestSignOut() {
    if (!(await confirmDiscardAll())) return;
    const hasUnsentWork = pendingCount > 0 || problemCount > 0;
    if (await confirm(hasUnsentWork ? UNSENT_WORK_PROMPT : SIGN_OUT_PROMPT)) await signOut();
  };
}
