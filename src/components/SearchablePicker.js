import { toggleValue } from '../utils/selection';
import AppButton from './AppButton';
import BottomSheet from './BottomSheet';
import OptionList from './OptionList';

/**
 * A sheet of `options`, `[{value, label, description}]`. A single choice closes it. With `multiple`,
 * `value` and the argument of `onChange` are arrays. `allowCustomValue` also offers the typed text.
 */
export default function SearchablePicker({
  visible,
  title,
  value,
  onChange,
  onDismiss,
  multiple = false,
  ...listProps
}) {
  function handleSelect(selectedValue) {
    if (multiple) {
      onChange(toggleValue(value, selectedValue));
      return;
    }
    onDismiss();
    onChange(selectedValue);
  }

  return (
    <BottomSheet
      visible={visible}
      title={title}
      onDismiss={onDismiss}
      padded={false}
      actions={multiple && <AppButton grow label="Done" onPress={onDismiss} />}
    >
      <OptionList
        optionRole={multiple ? 'checkbox' : 'radio'}
        selectedValues={multiple ? value : [value]}
        onSelect={handleSelect}
        {...listProps}
      />
    </BottomSheet>
  );
}
