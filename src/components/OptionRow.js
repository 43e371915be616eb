import Icon from './Icon';
import ListRow from './ListRow';

const ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
};

/** `role` is radio or checkbox. */
export default function OptionRow({ role = 'radio', selected, ...rowProps }) {
  return (
    <ListRow
      role={role}
      aria-checked={selected}
      trailing={
        <Icon
          name={selected ? ICONS[role].selected : ICONS[role].unselected}
          color={selected ? 'accent' : 'inputBorder'}
        />
      }
      {...rowProps}
    />
  );
}
