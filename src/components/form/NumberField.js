import { useController } from 'react-hook-form';

import { NUMBER_TYPES } from '../../constants/numberTypes';
import LabeledInput from './LabeledInput';

/**
 * A field for a `type` of `NUMBER_TYPES`. Its value is the typed text, which it reformats on blur,
 * so that the user sees how the number was read.
 */
export default function NumberField({ control, name, rules, type, ...inputProps }) {
  const { parseText, formatValue, keypad } = NUMBER_TYPES[type];
  const {
    field: { ref, value: text = '', onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });

  function handleBlur() {
    const { value } = parseText(text);
    if (value !== null) onChange(formatValue(value));
    onBlur();
  }

  return (
    <LabeledInput
      ref={ref}
      type={keypad}
      value={text}
      selectTextOnFocus
      onChangeText={onChange}
      onBlur={handleBlur}
      errorMessage={fieldState.error?.message}
      {...inputProps}
    />
  );
}
