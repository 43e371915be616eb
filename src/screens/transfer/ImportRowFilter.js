import ChoiceChips from '../../components/ChoiceChips';
import { IMPORT_ACTION_BADGES } from '../../constants/importLabels';

/** `value` is an import action, or null for all rows. */
export default function ImportRowFilter({ countsByAction, value, onChange }) {
  const options = [{ value: null, label: 'All' }];
  for (const [action, { label }] of Object.entries(IMPORT_ACTION_BADGES)) {
    if (countsByAction[action] > 0 || action === value) {
      options.push({ value: action, label });
    }
  }
  return <ChoiceChips label="Rows to show" options={options} value={value} onChange={onChange} />;
}
