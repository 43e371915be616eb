import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useDevice } from '../../context/DeviceContext';
import { formatDate } from '../../utils/dates';
import SelectButton from './SelectButton';

/** The field's value is a yyyy-MM-dd date, or '' when it is empty. */
export default function DateField({ control, name, rules, label, hint, clearable = true }) {
  const { DatePicker } = useDevice();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(date) {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <>
      <SelectButton
        ref={ref}
        label={label}
        text={value ? formatDate(value) : ''}
        icon="calendar-outline"
        onPress={() => setIsPickerOpen(true)}
        onClear={clearable ? () => onChange('') : undefined}
        errorMessage={fieldState.error?.message}
        hint={hint}
      />
      {isPickerOpen && (
        <DatePicker
          value={value || null}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
