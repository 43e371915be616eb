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

const INPUT_ROWS = [
  ['downPayment', 'price'],
  ['tradeValue', 'tradePayoff'],
  ['aprPct', 'taxRatePct'],
];

/** Customers look at this tab, so it shows no dealer cost. Nothing typed here is saved. */
export default function PaymentsTab({ vehicle, form }) {
  const { location } = useCurrentLocation();
  const { financeSettings } = location;
  const effectivePrice = getEffectivePrice(vehicle, useLocalDate());
  const { deal, errorMessages } = parsePaymentForm(useWatch({ control: form.control }), {
    effectivePrice,
    condition: vehicle.condition,
    financeSettings,
  });
  const estimate = deal && estimatePayment(deal, financeSettings);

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
          {INPUT_ROWS.map((names) => (
            <FieldRow key={names[0]}>
              {names.map((name) => (
                <NumberField
                  key={name}
                  name={name}
                  errorMessage={errorMessages[name]}
                  {...PAYMENT_INPUTS[name]}
                />
              ))}
            </FieldRow>
          ))}
        </Card>

        {estimate && <PaymentBreakdown estimate={estimate} />}
        <AppText variant="small" color="textSecondary">
          {getEstimateDisclaimers(vehicle, location).join('\n')}
        </AppText>
      </FormContainer>
    </FormProvider>
  );
}
