import { useMutation } from '@tanstack/react-query';

import AppButton from '../../components/AppButton';
import { useConfirm } from '../../hooks/useConfirm';

/** Awaits `onRemove()` once the user confirms `prompt`, a `{title, message}`. */
export default function RemovalButton({ label, prompt, onRemove, onSuccess, onError }) {
  const confirm = useConfirm();
  const removal = useMutation({ mutationFn: onRemove, onSuccess, onError });

  async function handlePress() {
    if (await confirm({ ...prompt, confirmLabel: label })) removal.mutate();
  }

  return (
    <AppButton
      grow
      variant="outlined"
      label={label}
      loading={removal.isPending}
      onPress={handlePress}
    />
  );
}
