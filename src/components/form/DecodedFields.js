import ChoiceField from './ChoiceField';
import FieldRow from './FieldRow';
import PickerField from './PickerField';
import VehicleField from './VehicleField';

const MAX_TRIM_CHIP_COUNT = 6;

/** The inputs for `DECODED_FIELD_NAMES`. `trimOptions` are the trims that the VIN leaves open. */
export default function DecodedFields({ trimOptions = [] }) {
  const TrimOptionsField = trimOptions.length > MAX_TRIM_CHIP_COUNT ? PickerField : ChoiceField;
  return (
    <>
      <FieldRow>
        <VehicleField name="year" />
        <VehicleField name="make" />
      </FieldRow>
      <FieldRow>
        <VehicleField name="model" />
        <VehicleField name="trim" />
      </FieldRow>
      {trimOptions.length > 0 && (
        <TrimOptionsField
          name="trim"
          label="Trims that match this VIN"
          options={trimOptions.map((trim) => ({ value: trim, label: trim }))}
        />
      )}
      <FieldRow>
        <VehicleField name="body" />
        <VehicleField name="engine" />
      </FieldRow>
      <FieldRow>
        <VehicleField name="drivetrain" type="identifier" />
        <VehicleField name="fuel" />
      </FieldRow>
      <VehicleField name="transmission" />
    </>
  );
}
