import Card from '../../components/Card';
import DecodedFields from '../../components/form/DecodedFields';
import FieldRow from '../../components/form/FieldRow';
import VehicleField from '../../components/form/VehicleField';
import { AUDIENCE_BADGES } from './audienceBadges';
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

      <Card title="For shoppers" badge={AUDIENCE_BADGES.public}>
        <VehicleField name="description" />
      </Card>
      <Card title="For your team" badge={AUDIENCE_BADGES.staff}>
        <VehicleField name="internalNote" />
      </Card>
    </EditFormContainer>
  );
}
