import { useState } from 'react';

import Card from '../../components/Card';
import SelectButton from '../../components/form/SelectButton';
import SwitchRow from '../../components/form/SwitchRow';
import SearchablePicker from '../../components/SearchablePicker';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { assignColumn, hasCheckDigitErrors } from '../../utils/imports';
import { formatMoney } from '../../utils/money';
import ImportColumnsSheet from './ImportColumnsSheet';

/** `onChange` receives only the options that changed. */
export default function ImportOptionsCard({ preview, options, isUpdating, onChange }) {
  const { docFee } = useCurrentLocation().location.financeSettings;
  const [openSheet, setOpenSheet] = useState(null);
  const { columns, rows } = preview;
  const usedCount = columns.filter((column) => column.fieldName !== null).length;
  const priceHeader = columns.find((column) => column.fieldName === 'listPrice')?.header;
  const priceColumns = columns.filter(
    (column) => (column.fieldName ?? column.candidateFieldName) === 'listPrice',
  );

  function handleAssign(header, fieldName) {
    const column = columns.find((candidate) => candidate.header === header);
    if (column.fieldName !== fieldName) {
      onChange({ columnMapping: assignColumn(options.columnMapping, column, fieldName) });
    }
  }

  return (
    <Card>
      <SelectButton
        label="Columns"
        text={`${usedCount} used, ${columns.length - usedCount} ignored`}
        icon="chevron-right"
        onPress={() => setOpenSheet('columns')}
      />
      {priceColumns.some((column) => column.header !== priceHeader) && (
        <SelectButton
          label="List price column"
          text={priceHeader}
          icon="menu-down"
          onPress={() => setOpenSheet('price')}
        />
      )}
      <SwitchRow
        label="Prices include the doc fee"
        hint={
          docFee > 0
            ? `Takes ${formatMoney(docFee)} out of each price`
            : 'Set one in Finance defaults first'
        }
        value={options.pricesIncludeDocFee}
        disabled={isUpdating || docFee === 0}
        onChange={(pricesIncludeDocFee) => onChange({ pricesIncludeDocFee })}
      />
      {(options.checkDigitOverride || hasCheckDigitErrors(rows)) && (
        <SwitchRow
          label="Allow failed check digits"
          hint="For foreign and pre-1981 VINs"
          value={options.checkDigitOverride}
          disabled={isUpdating}
          onChange={(checkDigitOverride) => onChange({ checkDigitOverride })}
        />
      )}
      <SearchablePicker
        visible={openSheet === 'price' && !isUpdating}
        title="List price column"
        options={priceColumns.map(({ header, sampleValue }) => ({
          value: header,
          label: header,
          description: sampleValue,
        }))}
        value={priceHeader}
        onChange={(header) => handleAssign(header, 'listPrice')}
        onDismiss={() => setOpenSheet(null)}
      />
      <ImportColumnsSheet
        visible={openSheet === 'columns'}
        columns={columns}
        disabled={isUpdating}
        onAssign={handleAssign}
        onDismiss={() => setOpenSheet(null)}
      />
    </Card>
  );
}
