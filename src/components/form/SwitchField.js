import { useController } from 'react-hook-form';
import { View } from 'react-native';

import FieldMessage from './FieldMessage';
import SwitchRow from './SwitchRow';

export default function SwitchField({ control, name, rules, ...rowProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <View>
      <SwitchRow value={Boolean(field.value)} onChange={field.onChange} {...rowProps} />
      <FieldMessage errorMessage={fieldState.error?.message} />
    </View>
  );
}
