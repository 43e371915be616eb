import { useController } from 'react-hook-form';

import LabeledInput from './LabeledInput';

/** A `LabeledInput` bound to the string field `name` of a react-hook-form `control`. */
export default function TextField({ control, name, rules, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <LabeledInput
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...inputProps}
    />
  );
}
