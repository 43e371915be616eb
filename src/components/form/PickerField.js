import { useState } from 'react';
import { useController } from 'react-hook-form';

import SearchablePicker from '../SearchablePicker';
import SelectButton from './SelectButton';

/** A field that opens a `SearchablePicker`, which receives every prop not named here. */
export default function PickerField({
  control,
  name,
  rules,
  label,
  hint,
  options,
  ...pickerProps
}) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedValues = pickerProps.multiple ? value : [value];
  const text = selectedValues
    .map((selected) => options.find((option) => option.value === selected)?.label ?? selected)
    .join('\n');

  return (
    <>
      <SelectButton
        ref={ref}
        label={label}
        text={text}
        icon="chevron-down"
        onPress={() => setIsPickerOpen(true)}
        errorMessage={fieldState.error?.message}
        hint={hint}
      />
      <SearchablePicker
        visible={isPickerOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onDismiss={() => setIsPickerOpen(false)}
        {...pickerProps}
      />
    </>
  );
}
