import { useWatch } from 'react-hook-form';

import Card from '../../components/Card';
import FieldRow from '../../components/form/FieldRow';
import PickerField from '../../components/form/PickerField';
import VehicleField from '../../components/form/VehicleField';
import { hasPermission } from '../../constants/roles';
import { getFieldLabel } from '../../constants/vehicleFields';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { parsePricingPreview } from '../../utils/vehicleForm';
import EditFormContainer from './EditFormContainer';
import MarginCard from './MarginCard';
import PriceCard from './PriceCard';

// A special's rules span these fields, so a change to one validates all of them again.
const SPECIAL_RULES = { deps: ['listPrice', 'specialPrice', 'specialEnd', 'disclaimerIds'] };

const MIN_DATE_FIELD_WIDTH = 180;

export default function PricingTab({ editForm }) {
  const { location, role } = useCurrentLocation();
  const pricing = parsePricingPreview(useWatch({ control: editForm.form.control }));
  const disclaimerOptions = location.disclaimers.map(({ id, title, text }) => ({
    value: id,
    label: title,
    description: text,
  }));

  return (
    <EditFormContainer editForm={editForm}>
      <Card title="Price">
        <FieldRow>
          <VehicleField name="listPrice" rules={SPECIAL_RULES} />
          <VehicleField name="msrp" />
        </FieldRow>
      </Card>

      {hasPermission(role, 'viewDealerCost') && <MarginCard pricing={pricing} />}

      <Card title="Special and disclaimers">
        <VehicleField name="specialPrice" rules={SPECIAL_RULES} />
        <FieldRow minFieldWidth={MIN_DATE_FIELD_WIDTH}>
          <VehicleField name="specialStart" rules={SPECIAL_RULES} />
          <VehicleField name="specialEnd" rules={SPECIAL_RULES} />
        </FieldRow>
        <PickerField
          multiple
          name="disclaimerIds"
          label={getFieldLabel('disclaimerIds')}
          options={disclaimerOptions}
          emptyMessage="Your store has no saved disclaimers. Write one under Disclaimer text."
        />
        <VehicleField name="disclaimerText" rules={SPECIAL_RULES} />
      </Card>

      <PriceCard pricing={pricing} />
    </EditFormContainer>
  );
}
