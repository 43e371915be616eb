import Card from '../../components/Card';
import FieldRow from '../../components/form/FieldRow';
import FormScreen from '../../components/form/FormScreen';
import PickerField from '../../components/form/PickerField';
import TextField from '../../components/form/TextField';
import { requireText, SHORT_TEXT_RULES } from '../../constants/inputRules';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useLocationActions } from '../../hooks/useLocationActions';
import { useRequestForm } from '../../hooks/useRequestForm';
import { parseCoordinates } from '../../utils/coordinates';
import { buildLocationDetails, buildLocationValues } from './locationForm';

const TIMEZONE_OPTIONS = Object.entries({
  Eastern: 'America/New_York',
  Central: 'America/Chicago',
  Mountain: 'America/Denver',
  Arizona: 'America/Phoenix',
  Pacific: 'America/Los_Angeles',
  Alaska: 'America/Anchorage',
  Hawaii: 'Pacific/Honolulu',
  'Puerto Rico': 'America/Puerto_Rico',
}).map(([label, timezone]) => ({ label, value: timezone, description: timezone }));

const COORDINATES_RULES = {
  validate: (text) => parseCoordinates(text).error === null || 'Write them like 30.2672, -97.7431.',
};

export default function LocationDetailsScreen() {
  const { location } = useCurrentLocation();
  const { updateLocationDetails } = useLocationActions();
  const form = useRequestForm({
    values: buildLocationValues(location),
    resetOptions: { keepDirtyValues: true },
    onSubmit: (values) => updateLocationDetails(buildLocationDetails(values)),
  });
  const { control } = form;
  const optionalFieldProps = { control, rules: SHORT_TEXT_RULES };

  return (
    <FormScreen form={form} title="Store details" successMessage="Store details saved">
      <Card title="Store">
        <TextField
          control={control}
          name="name"
          label="Store name"
          type="name"
          rules={requireText("Enter the store's name.")}
        />
        <TextField {...optionalFieldProps} name="phone" label="Sales phone" type="phone" />
        <PickerField
          control={control}
          name="timezone"
          label="Time zone"
          options={TIMEZONE_OPTIONS}
          hint="Specials start and end at midnight here."
        />
      </Card>
      <Card title="Address">
        <TextField {...optionalFieldProps} name="streetAddress" label="Street" type="name" />
        <TextField
          control={control}
          name="city"
          label="City"
          type="name"
          rules={requireText('Enter the city.')}
        />
        <FieldRow>
          <TextField {...optionalFieldProps} name="region" label="State" type="identifier" />
          <TextField {...optionalFieldProps} name="postalCode" label="ZIP code" type="integer" />
        </FieldRow>
      </Card>
      <Card title="Advertising feeds">
        <TextField
          control={control}
          name="coordinates"
          label="Latitude and longitude"
          type="identifier"
          rules={COORDINATES_RULES}
          hint="For Meta. Drop a pin in a map app and paste its numbers."
        />
        <TextField
          {...optionalFieldProps}
          name="storeCode"
          label="Google store code"
          autoCapitalize="none"
          autoCorrect={false}
          hint="From your Google Business Profile."
        />
        <TextField
          control={control}
          name="vehicleUrlTemplate"
          label="Your website's vehicle page"
          type="url"
          hint="Optional. Like https://example.com/cars/{vin}. You can also use {stockNumber} or {id}."
        />
      </Card>
    </FormScreen>
  );
}
