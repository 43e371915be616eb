import { usePendingPhotoRecovery } from '../../hooks/usePhotoLibrary';

/** A component of its own, so that the hook's subscriptions do not render the navigator. */
export default function PendingPhotoRecovery() {
  usePendingPhotoRecovery();
  return null;
}
