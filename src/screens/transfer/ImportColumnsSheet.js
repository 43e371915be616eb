import { useState } from 'react';

import AppButton from '../../components/AppButton';
import Badge from '../../components/Badge';
import BottomSheet from '../../components/BottomSheet';
import ListRow from '../../components/ListRow';
import SearchablePicker from '../../components/SearchablePicker';
import { getImportFieldLabel, IMPORT_FIELD_OPTIONS } from '../../constants/importLabels';

const FIELD_OPTIONS = [{ value: null, label: 'Ignore this column' }, ...IMPORT_FIELD_OPTIONS];

/** Lists what each column became. `onAssign(header, fieldName)` gets null for an ignored column. */
export default function ImportColumnsSheet({ visible, columns, disabled, onAssign, onDismiss }) {
  const [editedColumn, setEditedColumn] = useState(null);

  return (
    <>
      <BottomSheet
        visible={visible}
        title="Columns in this file"
        padded={false}
        onDismiss={onDismiss}
        actions={<AppButton grow label="Done" loading={disabled} onPress={onDismiss} />}
      >
        {columns.map((column) => {
          const fieldLabel = column.fieldName ? getImportFieldLabel(column.fieldName) : 'Ignored';
          return (
            <ListRow
              key={column.header}
              title={column.header}
              subtitle={column.sampleValue}
              aria-label={`${column.header}, ${fieldLabel}`}
              trailing={
                <Badge
                  label={fieldLabel}
                  icon="pencil-outline"
                  tone={column.fieldName ? 'success' : 'neutral'}
                />
              }
              disabled={disabled}
              onPress={() => setEditedColumn(column)}
            />
          );
        })}
      </BottomSheet>
      {editedColumn && (
        <SearchablePicker
          visible
          title={`Use “${editedColumn.header}” as`}
          options={FIELD_OPTIONS}
          value={editedColumn.fieldName}
          onChange={(fieldName) => onAssign(editedColumn.header, fieldName)}
          onDismiss={() => setEditedColumn(null)}
        />
      )}
    </>
  );
}
