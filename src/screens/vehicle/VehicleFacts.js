import Card from '../../components/Card';
import KeyValueRow from '../../components/KeyValueRow';
import { formatFieldValue, getFieldLabel } from '../../constants/vehicleFields';
import { useLocalDate } from '../../hooks/useLocalDate';
import { countDaysInStock } from '../../utils/dates';
import { hasValue } from '../../utils/values';
import { isInStock } from '../../utils/vehicleText';

const FACT_FIELD_NAMES = [
  'condition',
  'mileage',
  'body',
  'engine',
  'drivetrain',
  'transmission',
  'fuel',
  'extColor',
  'intColor',
  'msrp',
];

export default function VehicleFacts({ vehicle }) {
  const localDate = useLocalDate();

  return (
    <Card>
      <KeyValueRow label="VIN" value={vehicle.vin} />
      {FACT_FIELD_NAMES.filter((fieldName) => hasValue(vehicle[fieldName])).map((fieldName) => (
        <KeyValueRow
          key={fieldName}
          label={getFieldLabel(fieldName)}
          value={formatFieldValue(fieldName, vehicle[fieldName])}
        />
      ))}
      {isInStock(vehicle) && (
        <KeyValueRow label="Days in stock" value={countDaysInStock(vehicle, localDate)} />
      )}
    </Card>
  );
}
