import { useForm } from 'react-hook-form';

import { hasPermission } from '../../constants/roles';
import { PRICING_FIELD_NAMES, SPECS_FIELD_NAMES } from '../../constants/vehicleFields';
import { useBusyFlag } from '../../hooks/useBusyFlag';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import { buildPaymentFormValues } from '../../utils/paymentForm';
import { useEditForm } from './useEditForm';

/** Holds the forms above the tabs that show them, so that switching tabs loses no typed text. */
export function useDetailForms(vehicle) {
  const { location, role } = useCurrentLocation();
  const pricingFieldNames = PRICING_FIELD_NAMES.filter(
    (fieldName) => fieldName !== 'dealerCost' || hasPermission(role, 'viewDealerCost'),
  );

  const editForms = {
    pricing: useEditForm(vehicle, pricingFieldNames),
    specs: useEditForm(vehicle, SPECS_FIELD_NAMES),
  };
  const dirtyTabs = Object.keys(editForms).filter((tab) => editForms[tab].isDirty);
  useUnsavedChanges(dirtyTabs.length > 0);

  // An estimate is never saved, so leaving it needs no prompt, but an app update must wait for it.
  const paymentForm = useForm({
    values: buildPaymentFormValues(location),
    resetOptions: { keepDirtyValues: true },
  });
  useBusyFlag(Object.keys(paymentForm.formState.dirtyFields).length > 0);

  return { editForms, paymentForm, dirtyTabs };
}
