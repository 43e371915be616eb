import { NUMBER_TYPES } from '../../constants/numberTypes';
import { CONDITION_OPTIONS, VEHICLE_FIELDS } from '../../constants/vehicleFields';
import ChoiceField from './ChoiceField';
import DateField from './DateField';
import NumberField from './NumberField';
import TextField from './TextField';

/** The input for the vehicle field `name`, with its label and keyboard. It needs a `FormProvider`. */
export default function VehicleField({ name, ...fieldProps }) {
  const { label, type } = VEHICLE_FIELDS[name];
  const props = { name, label, ...fieldProps };

  if (type in NUMBER_TYPES) return <NumberField type={type} {...props} />;
  if (type === 'date') return <DateField {...props} />;
  if (type === 'condition') return <ChoiceField options={CONDITION_OPTIONS} {...props} />;
  return <TextField type={type === 'longText' ? 'multiline' : 'name'} {...props} />;
}
