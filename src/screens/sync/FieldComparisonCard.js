import { Divider } from 'react-native-paper';

import Card from '../../components/Card';
import OptionRow from '../../components/OptionRow';
import { formatFieldValue, getFieldLabel } from '../../constants/vehicleFields';

/** `choice` is 'mine', 'theirs' or undefined. */
export default function FieldComparisonCard({ field, location, choice, onChoose }) {
  const { fieldName, myValue, theirValue, updatedBy } = field;
  const label = getFieldLabel(fieldName);
  const theirText = formatFieldValue(fieldName, theirValue, location);
  return (
    <Card title={label} padded={false} role="radiogroup" aria-label={label}>
      <OptionRow
        title="Keep mine"
        subtitle={formatFieldValue(fieldName, myValue, location)}
        selected={choice === 'mine'}
        onPress={() => onChoose('mine')}
      />
      <Divider />
      <OptionRow
        title="Take theirs"
        subtitle={updatedBy ? `${theirText} · by ${updatedBy}` : theirText}
        selected={choice === 'theirs'}
        onPress={() => onChoose('theirs')}
      />
    </Card>
  );
}
