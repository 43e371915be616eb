import { useController } from 'react-hook-form';
import { View } from 'react-native';

import AppText from '../AppText';
import ChoiceChips from '../ChoiceChips';
import FieldMessage from './FieldMessage';

export default function ChoiceField({ control, name, rules, label, hint, ...chipProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <View>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <ChoiceChips label={label} value={field.value} onChange={field.onChange} {...chipProps} />
      <FieldMessage errorMessage={fieldState.error?.message} hint={hint} />
    </View>
  );
}
