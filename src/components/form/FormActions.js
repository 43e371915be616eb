import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import AppButton from '../AppButton';
import FormError from './FormError';

/** The submit button of `form`, with its error directly above, where no scrolling can hide it. */
export default function FormActions({ form, submitLabel = 'Save', secondaryAction }) {
  return (
    <View style={styles.container}>
      <FormError message={form.errorMessage} />
      <View style={styles.buttons}>
        {secondaryAction}
        <AppButton grow label={submitLabel} loading={form.isSubmitting} onPress={form.submitForm} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
