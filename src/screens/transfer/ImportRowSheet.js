import BottomSheet from '../../components/BottomSheet';
import KeyValueRow from '../../components/KeyValueRow';
import Notice from '../../components/Notice';
import { formatFieldValue, getFieldLabel, VEHICLE_FIELDS } from '../../constants/vehicleFields';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { formatImportError } from '../../utils/imports';

/** Shows every value that a row's vehicle will have. */
export default function ImportRowSheet({ row, onDismiss }) {
  const { location } = useCurrentLocation();
  const { rowNumber, vehicle, changedFieldNames, errors } = row;
  const filledFieldNames = Object.keys(VEHICLE_FIELDS).filter((fieldName) => String(vehicle[fieldName] ?? '') !== '');

  return (
    <BottomSheet visible title={`Row ${rowNumber}`} onDismiss={onDismiss}>
      {errors.length > 0 && <Notice tone="danger" message={errors.map(formatImportError).join('\n')} />}
      <KeyValueRow label="VIN" value={vehicle.vin} />
      {filledFieldNames.map((fieldName) => (
        <KeyValueRow
          key={fieldName}
          label={getFieldLabel(fieldName)}
          value={formatFieldValue(fieldName, vehicle[fieldName], location)}
          emphasized={changedFieldNames.includes(fieldName)}
        />
      ))}
    </BottomSheet>
  );
}
