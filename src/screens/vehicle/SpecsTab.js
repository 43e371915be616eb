import Card from '../../components/Card';
import DecodedFields from '../../components/form/DecodedFields';
import FieldRow from '../../components/form/FieldRow';
import VehicleField from '../../components/form/VehicleField';
import AudienceCard from './AudienceCard';
import EditFormContainer from './EditFormContainer';

export default function SpecsTab({ editForm }) {
  return (
    <EditFormContainer editForm={editForm}>
      <Card title="Stock details">
        <FieldRow>
          <VehicleField name="mileage" />
          <VehicleField name="stockNumber" type="identifier" />
        </FieldRow>
        <VehicleField name="stockDate" clearable={false} />
        <VehicleField name="condition" />
      </Card>

      <Card title="Vehicle">
        <DecodedFields />
        <FieldRow>
          <VehicleField name="extColor" />
          <VehicleField name="intColor" />
        </FieldRow>
      </Card>

      <AudienceCard title="For shoppers" audience="public">
        <VehicleField name="description" />
      </AudienceCard>
      <AudienceCard title="For your team" audience="staff">
        <VehicleField name="internalNote" />
      </AudienceCard>
    </EditFormContainer>
  );
}
