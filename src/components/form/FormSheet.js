import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useConfirmDiscard, useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import BottomSheet from '../BottomSheet';
import FormActions from './FormActions';

/**
 * A sheet for a `form` from `useRequestForm`, open while it is mounted. It asks before `onClose`
 * discards edits. The other props go to `FormActions`.
 */
export default function FormSheet({ form, title, onClose, children, ...actionProps }) {
  const confirmDiscard = useConfirmDiscard();
  useUnsavedChanges(form.isDirty);

  async function handleDismiss() {
    if (await confirmDiscard()) onClose();
  }

  return (
    <BottomSheet
      visible
      title={title}
      onDismiss={handleDismiss}
      actions={<FormActions form={form} {...actionProps} />}
    >
      <View style={styles.fields}>{children}</View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingTop: spacing.sm },
});
