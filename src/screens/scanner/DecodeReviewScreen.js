import { FormProvider } from 'react-hook-form';

import AppButton from '../../components/AppButton';
import Card from '../../components/Card';
import ChoiceChips from '../../components/ChoiceChips';
import DecodedFields from '../../components/form/DecodedFields';
import FieldRow from '../../components/form/FieldRow';
import FormContainer from '../../components/form/FormContainer';
import SwitchRow from '../../components/form/SwitchRow';
import VehicleField from '../../components/form/VehicleField';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { getFieldErrorMessage } from '../../constants/fieldErrors';
import { CONDITION_OPTIONS } from '../../constants/vehicleFields';
import DecodeSummary from './DecodeSummary';
import { useDraftForm } from './useDraftForm';

export default function DecodeReviewScreen({ route }) {
  const { vin } = route.params;
  const draft = useDraftForm(vin);

  return (
    <Screen title="Review vehicle" subtitle={`VIN ${vin}`} actions={null}>
      <FormProvider {...draft.form}>
        <FormContainer
          actions={
            <AppButton
              grow
              label="Create draft"
              loading={draft.form.formState.isSubmitting}
              disabled={draft.hasCheckDigitError && !draft.checkDigitOverride}
              onPress={draft.submitDraft}
            />
          }
        >
          {draft.hasCheckDigitError && (
            <Notice
              tone="warning"
              title={getFieldErrorMessage('vin', 'check_digit')}
              message="That usually means a typo, so compare it with the label. It is normal for pre-1981 and foreign-market vehicles."
            >
              <SwitchRow
                label="Use this VIN anyway"
                value={draft.checkDigitOverride}
                onChange={draft.setCheckDigitOverride}
              />
            </Notice>
          )}
          <DecodeSummary decodeQuery={draft.decodeQuery} />

          <Card title="Stock details">
            <FieldRow>
              <VehicleField name="mileage" />
              <VehicleField name="listPrice" />
            </FieldRow>
            <ChoiceChips
              label="Condition"
              options={CONDITION_OPTIONS}
              value={draft.condition}
              onChange={draft.setCondition}
            />
            <VehicleField
              name="stockNumber"
              type="identifier"
              hint={
                draft.hasSuggestedStockNumber ? undefined : 'Leave blank to get the next number.'
              }
            />
          </Card>

          <Card title="Vehicle">
            <DecodedFields trimOptions={draft.decodeQuery.data?.trimOptions} />
          </Card>
        </FormContainer>
      </FormProvider>
    </Screen>
  );
}
