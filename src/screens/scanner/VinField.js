import { useWatch } from 'react-hook-form';

import TextField from '../../components/form/TextField';
import { getVinFormatMessage, normalizeVin, VIN_LENGTH } from '../../utils/vin';

const RULES = { validate: (text) => getVinFormatMessage(normalizeVin(text)) ?? true };

export default function VinField({ control, onSubmit }) {
  const text = useWatch({ control, name: 'vin' });
  return (
    <TextField
      autoFocus
      control={control}
      name="vin"
      rules={RULES}
      label="VIN"
      type="identifier"
      hint={`${normalizeVin(text).length} of ${VIN_LENGTH} characters`}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
    />
  );
}
