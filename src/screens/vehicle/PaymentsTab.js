import { FormProvider, useWatch } from 'react-hook-form';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FieldRow from '../../components/form/FieldRow';
import FormContainer from '../../components/form/FormContainer';
import NumberField from '../../components/form/NumberField';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useLocalDate } from '../../hooks/useLocalDate';
import { getEstimateDisclaimers } from '../../utils/estimateText';
import { estimatePayment } from '../../utils/payment';
import { parsePaymentForm, PAYMENT_INPUTS } from '../../utils/paymentForm';
import { getEffectivePrice } from '../../utils/pricing';
import EstimateActions from './EstimateActions';
import PaymentBreakdown from './PaymentBreakdown';
import PaymentSummary from './PaymentSummary';
import TermSelector from './TermSelector';

const NEGOTIATED_PRICE_MIN_WIDTH = 156;

/** Customers look at this tab, so it shows no dealer cost. Nothing typed here is saved. */
export default function PaymentsTab({ vehicle, form }) {
  const { location } = useCurrentLocation();
  const { financeSettings } = location;
  const localDate = useLocalDate();
  const effectivePrice = getEffectivePrice(vehicle, localDate);
  const { deal, errorMessages } = parsePaymentForm(useWatch({ control: form.control }), {
    effectivePrice,
    condition: vehicle.condition,
    financeSettings,
  });
  const estimate = deal && estimatePayment(deal, financeSettings);

  function renderInput(name) {
    return (
      <NumberField
        key={name}
        name={name}
        errorMessage={errorMessages[name]}
        {...PAYMENT_INPUTS[name]}
      />
    );
  }

  return (
    <FormProvider {...form}>
      <FormContainer actions={<EstimateActions estimate={estimate} vehicle={vehicle} />}>
        <Card>
          <PaymentSummary
            estimate={estimate}
            needsPrice={effectivePrice === null && 'price' in errorMessages}
          />
          <TermSelector deal={deal} financeSettings={financeSettings} />
        </Card>

        <Card>
          <FieldRow minFieldWidth={NEGOTIATED_PRICE_MIN_WIDTH}>
            {['downPayment', 'price'].map(renderInput)}
          </FieldRow>
          <FieldRow>{['tradeValue', 'tradePayoff'].map(renderInput)}</FieldRow>
          <FieldRow>{['aprPct', 'taxRatePct'].map(renderInput)}</FieldRow>
        </Card>

        {estimate && <PaymentBreakdown estimate={estimate} />}
        <AppText variant="small" color="textSecondary">
          {getEstimateDisclaimers(vehicle, location, localDate).join(' ')}
        </AppText>
      </FormContainer>
    </FormProvider>
  );
}
