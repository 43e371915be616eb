import { useState } from 'react';
import { StyleSheet } from 'react-native';

import ActionBar from '../../components/ActionBar';
import AppButton from '../../components/AppButton';
import Card from '../../components/Card';
import KeyValueRow from '../../components/KeyValueRow';
import Notice from '../../components/Notice';
import ScrollContainer from '../../components/ScrollContainer';
import { STATUS_LABELS } from '../../constants/labels';
import { formatFieldValue, getFieldLabel } from '../../constants/vehicleFields';
import { validateResolution } from '../../sync/conflicts';
import { formatCount } from '../../utils/numbers';
import { isInStock } from '../../utils/vehicleText';
import { describeConflictCause, describeFieldErrors } from './changeText';
import FieldComparisonCard from './FieldComparisonCard';

function describeMove({ status }) {
  const task = 'Move your photos and edits to that vehicle. Your photos go after any that it has.';
  return isInStock({ status }) ? task : `${task} You'll find it under ${STATUS_LABELS[status]}.`;
}

function describeTask({ isDuplicateVin, fields, theirVehicle }) {
  if (isDuplicateVin) return describeMove(theirVehicle);
  return fields.length > 0
    ? 'Choose which value to keep for each field.'
    : 'You both entered the same values, so there is nothing to choose.';
}

function sortOverlapsFirst(fields) {
  return [...fields].sort((first, second) => Number(second.isOverlap) - Number(first.isOverlap));
}

/** The notice above the list already names a single editor. */
function formatOtherFieldLabel({ fieldName, updatedBy }, editorNames) {
  const label = getFieldLabel(fieldName);
  return editorNames.length > 1 ? `${label} · by ${updatedBy}` : label;
}

/** A field that both sides changed has no default, so nobody's edit is overwritten unseen. */
export default function ConflictForm({
  conflict,
  location,
  isSubmitting,
  onSubmit,
  onDiscardDraft,
}) {
  const { isDuplicateVin, fields, theirOtherFields, theirVehicle } = conflict;
  const [choicesByFieldName, setChoicesByFieldName] = useState({});
  const getChoice = ({ fieldName, isOverlap }) =>
    choicesByFieldName[fieldName] ?? (isOverlap ? undefined : 'mine');

  const undecidedCount = fields.filter((field) => !getChoice(field)).length;
  const keptFieldNames = fields
    .filter((field) => getChoice(field) === 'mine')
    .map((field) => field.fieldName);
  const errors = undecidedCount === 0 ? validateResolution(conflict, keptFieldNames) : {};
  const hasErrors = Object.keys(errors).length > 0;
  const submitLabel = isDuplicateVin ? 'Move my work' : 'Save choices';

  return (
    <>
      <ScrollContainer>
        <Notice
          tone="warning"
          icon="source-merge"
          title={describeConflictCause(conflict)}
          message={describeTask(conflict)}
        />
        {sortOverlapsFirst(fields).map((field) => (
          <FieldComparisonCard
            key={field.fieldName}
            field={field}
            location={location}
            choice={getChoice(field)}
            onChoose={(choice) =>
              setChoicesByFieldName({ ...choicesByFieldName, [field.fieldName]: choice })
            }
          />
        ))}
        {theirOtherFields.length > 0 && (
          <Card title="Their other changes stay">
            {theirOtherFields.map(({ fieldName, updatedBy }) => (
              <KeyValueRow
                key={fieldName}
                label={formatOtherFieldLabel({ fieldName, updatedBy }, conflict.editorNames)}
                value={formatFieldValue(fieldName, theirVehicle[fieldName], location)}
              />
            ))}
          </Card>
        )}
      </ScrollContainer>
      <ActionBar>
        {hasErrors && (
          <Notice
            tone="danger"
            title="These choices don't work together"
            message={describeFieldErrors(errors)}
            style={styles.errors}
          />
        )}
        {isDuplicateVin && (
          <AppButton variant="text" label="Discard mine" onPress={onDiscardDraft} />
        )}
        <AppButton
          grow
          label={
            undecidedCount > 0 ? `Choose ${formatCount(undecidedCount, 'field')}` : submitLabel
          }
          disabled={undecidedCount > 0 || hasErrors}
          loading={isSubmitting}
          onPress={() => onSubmit(keptFieldNames)}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  errors: { width: '100%' },
});
