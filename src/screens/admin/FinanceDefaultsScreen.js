import { useWatch } from 'react-hook-form';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ChoiceField from '../../components/form/ChoiceField';
import FieldRow from '../../components/form/FieldRow';
import FormScreen from '../../components/form/FormScreen';
import NumberField from '../../components/form/NumberField';
import PickerField from '../../components/form/PickerField';
import SwitchField from '../../components/form/SwitchField';
import { requireNumber } from '../../constants/inputRules';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useLocationActions } from '../../hooks/useLocationActions';
import { useRequestForm } from '../../hooks/useRequestForm';
import { buildFinanceDefaults, buildFinanceValues } from './financeForm';

const COMMON_TERMS_MONTHS = [12, 24, 36, 48, 54, 60, 66, 72, 75, 78, 84, 96];
const ROUNDING_OPTIONS = [
  { value: 'cent', label: 'Nearest cent' },
  { value: 'dollar', label: 'Nearest dollar' },
];
const TRADE_TAX_CREDIT_OPTIONS = [
  {
    value: 'full',
    label: 'Full credit',
    description: 'The whole trade value lowers the taxed amount.',
  },
  { value: 'capped', label: 'Capped', description: 'The trade value counts up to a limit.' },
  {
    value: 'new_only',
    label: 'New vehicles only',
    description: 'No credit on a used or certified vehicle.',
  },
  { value: 'none', label: 'No credit', description: 'The full price is taxed.' },
];

const ALLOWED_TERMS_RULES = {
  validate: (terms) => terms.length > 0 || 'Choose at least one term.',
};
const DEFAULT_TERM_RULES = {
  validate: (term, { allowedTermsMonths }) =>
    allowedTermsMonths.includes(term) || 'Choose a default term.',
};

function buildTermOptions(termsMonths) {
  return [...new Set(termsMonths)]
    .sort((first, second) => first - second)
    .map((months) => ({ value: months, label: `${months} mo` }));
}

export default function FinanceDefaultsScreen() {
  const { location } = useCurrentLocation();
  const { updateFinanceDefaults } = useLocationActions();
  const form = useRequestForm({
    values: buildFinanceValues(location),
    resetOptions: { keepDirtyValues: true },
    onSubmit: (values) => updateFinanceDefaults(buildFinanceDefaults(values)),
  });
  const { control } = form;
  const { allowedTermsMonths, tradeTaxCredit } = useWatch({ control });

  return (
    <FormScreen form={form} title="Finance defaults" successMessage="Finance defaults saved">
      <Card title="Tax and fees">
        <FieldRow>
          <NumberField
            control={control}
            name="taxRatePct"
            label="Sales tax"
            type="percentage"
            rules={requireNumber('percentage')}
          />
          <NumberField
            control={control}
            name="docFee"
            label="Doc fee"
            type="money"
            rules={requireNumber('money')}
          />
        </FieldRow>
        <AppText variant="caption" color="textSecondary">
          Your website and ads add the doc fee to every price.
        </AppText>
        <SwitchField control={control} name="taxOnFees" label="Tax the doc fee" />
        <PickerField
          control={control}
          name="tradeTaxCredit"
          label="Trade-in tax credit"
          options={TRADE_TAX_CREDIT_OPTIONS}
        />
        {tradeTaxCredit === 'capped' && (
          <NumberField
            control={control}
            name="tradeTaxCreditCap"
            label="Credit limit"
            type="money"
            rules={requireNumber('money')}
          />
        )}
      </Card>
      <Card title="Loans">
        <NumberField
          control={control}
          name="defaultAprPct"
          label="Default APR"
          type="percentage"
          rules={requireNumber('percentage')}
        />
        <ChoiceField
          multiple
          control={control}
          name="allowedTermsMonths"
          label="Terms offered"
          options={buildTermOptions([
            ...COMMON_TERMS_MONTHS,
            ...location.financeSettings.allowedTermsMonths,
          ])}
          rules={ALLOWED_TERMS_RULES}
        />
        <ChoiceField
          control={control}
          name="defaultTermMonths"
          label="Default term"
          options={buildTermOptions(allowedTermsMonths)}
          rules={DEFAULT_TERM_RULES}
        />
        <ChoiceField
          control={control}
          name="roundTo"
          label="Round monthly payments to"
          options={ROUNDING_OPTIONS}
        />
      </Card>
    </FormScreen>
  );
}
