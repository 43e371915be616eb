import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import { spacing } from '../../constants/theme';
import { formatFieldValue, getFieldLabel } from '../../constants/vehicleFields';
import ValueOption from './ValueOption';

const MAX_SIDE_BY_SIDE_LENGTH = 30;

/** `choice` is 'mine', 'theirs' or undefined. */
export default function FieldComparisonCard({ field, location, choice, onChoose }) {
  const { fieldName, myValue, theirValue, updatedBy } = field;
  const label = getFieldLabel(fieldName);
  const myText = formatFieldValue(fieldName, myValue, location);
  const theirText = formatFieldValue(fieldName, theirValue, location);
  const isSideBySide = Math.max(myText.length, theirText.length) <= MAX_SIDE_BY_SIDE_LENGTH;
  const optionStyle = isSideBySide && styles.flexible;

  return (
    <Card role="radiogroup" aria-label={label}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" role="heading" style={styles.flexible}>
          {label}
        </AppText>
        {!choice && <Badge label="Choose one" tone="warning" />}
      </View>
      <View style={[styles.options, isSideBySide && styles.sideBySide]}>
        <ValueOption
          title="Keep mine"
          value={myText}
          isSelected={choice === 'mine'}
          onPress={() => onChoose('mine')}
          style={optionStyle}
        />
        <ValueOption
          title="Take theirs"
          value={theirText}
          author={updatedBy}
          isSelected={choice === 'theirs'}
          onPress={() => onChoose('theirs')}
          style={optionStyle}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: spacing.lg },
  options: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  flexible: { flex: 1 },
});
