import { View } from 'react-native';

import AppText from '../../components/AppText';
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
  const filledFieldNames = Object.keys(VEHICLE_FIELDS).filter(
    (fieldName) => String(vehicle[fieldName] ?? '') !== '',
  );

  function renderField(fieldName) {
    const isChanged = changedFieldNames.includes(fieldName);
    const label = `${getFieldLabel(fieldName)}${isChanged ? ' (changed)' : ''}`;
    const value = formatFieldValue(fieldName, vehicle[fieldName], location);
    const valueColor = isChanged ? 'info' : 'text';
    if (VEHICLE_FIELDS[fieldName].type !== 'longText') {
      return <KeyValueRow key={fieldName} label={label} value={value} valueColor={valueColor} />;
    }
    return (
      <View key={fieldName} accessible>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="caption" color={valueColor}>
          {value}
        </AppText>
      </View>
    );
  }

  return (
    <BottomSheet visible title={`Row ${rowNumber}`} onDismiss={onDismiss}>
      {errors.length > 0 && (
        <Notice tone="danger" message={errors.map(formatImportError).join('\n')} />
      )}
      <KeyValueRow label="VIN" value={vehicle.vin} />
      {filledFieldNames.map(renderField)}
    </BottomSheet>
  );
}
