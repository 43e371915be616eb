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
  const { field, fieldState } = useController({ control, name, rules });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedValues = pickerProps.multiple ? field.value : [field.value];
  const text = selectedValues
    .map((value) => options.find((option) => option.value === value)?.label ?? value)
    .join('\n');

  return (
    <>
      <SelectButton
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
        value={field.value}
        onChange={field.onChange}
        onDismiss={() => setIsPickerOpen(false)}
        {...pickerProps}
      />
    </>
  );
}
