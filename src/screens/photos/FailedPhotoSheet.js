import AppButton from '../../components/AppButton';
import BottomSheet from '../../components/BottomSheet';
import Notice from '../../components/Notice';

export default function FailedPhotoSheet({ photo, onRetry, onDelete, onDismiss }) {
  function handleAction(action) {
    onDismiss();
    action(photo.id);
  }

  return (
    <BottomSheet
      visible
      title="This photo didn't upload"
      onDismiss={onDismiss}
      actions={
        <>
          <AppButton
            grow
            variant="outlined"
            icon="trash-can-outline"
            label="Delete"
            onPress={() => handleAction(onDelete)}
          />
          <AppButton grow icon="refresh" label="Retry" onPress={() => handleAction(onRetry)} />
        </>
      }
    >
      <Notice tone="danger" message={photo.errorMessage} />
    </BottomSheet>
  );
}
