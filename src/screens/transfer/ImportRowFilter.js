import ChoiceChips from '../../components/ChoiceChips';
import { IMPORT_ACTION_BADGES } from '../../constants/importLabels';
import { formatInteger } from '../../utils/numbers';

/** `value` is an import action, or null for all rows. */
export default function ImportRowFilter({ rows, value, onChange }) {
  const options = [{ value: null, label: `All ${formatInteger(rows.length)}` }];
  for (const [action, { label }] of Object.entries(IMPORT_ACTION_BADGES)) {
    const rowCount = rows.filter((row) => row.action === action).length;
    if (rowCount > 0 || action === value) {
      options.push({ value: action, label: `${label} ${formatInteger(rowCount)}` });
    }
  }
  return <ChoiceChips label="Rows to show" options={options} value={value} onChange={onChange} />;
}
