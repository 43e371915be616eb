import { useMutation } from '@tanstack/react-query';

import { useToast } from './useToast';

const isPasswordRequired = (error) => error?.code === 'reauthentication_required';

/**
 * Runs an async action that needs a recent sign-in, and shows its failure as a toast. Render a
 * `PasswordDialog` with `dialogProps`: it opens when the server asks for the password, and the
 * action then runs again.
 */
export function useProtectedAction() {
  const toast = useToast();
  const mutation = useMutation({
    mutationFn: (action) => action(),
    onError: (error) => {
      if (!isPasswordRequired(error)) toast.showError(error.message);
    },
  });

  return {
    runAction: mutation.mutate,
    isRunning: mutation.isPending,
    dialogProps: {
      visible: isPasswordRequired(mutation.error),
      onConfirm: () => mutation.mutate(mutation.variables),
      onDismiss: mutation.reset,
    },
  };
}
