import { useState } from 'react';

import { DECODED_FIELD_NAMES } from '../../constants/vehicleFields';
import { useDecodedVin, useStockNumberSuggestion } from '../../hooks/useDecode';
import { useToast } from '../../hooks/useToast';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import { useVehicleActions } from '../../hooks/useVehicleActions';
import { useVehicleForm } from '../../hooks/useVehicleForm';
import { hasValue } from '../../utils/values';
import { validateVin } from '../../utils/vin';
import { useOpenVehicle } from './useOpenVehicle';

const FIELD_NAMES = [...DECODED_FIELD_NAMES, 'stockNumber', 'mileage', 'listPrice'];

/**
 * Returns the decoded values with the user's `patch` applied, in which null is a cleared field. An
 * unedited or blank stock number is omitted, so that the server assigns the next one.
 */
function buildDraftFields(decodedVin, { stockNumber, ...patch }) {
  const decodedFields = DECODED_FIELD_NAMES.filter((name) => hasValue(decodedVin?.[name])).map(
    (name) => [name, decodedVin[name]],
  );
  return { ...Object.fromEntries(decodedFields), ...patch, ...(stockNumber && { stockNumber }) };
}

/** The state of Decode Review. The form is usable at once, and the decode fills it in later. */
export function useDraftForm(vin) {
  const toast = useToast();
  const openVehicle = useOpenVehicle();
  const { createDraft } = useVehicleActions();
  const [condition, setCondition] = useState('used');
  const [checkDigitOverride, setCheckDigitOverride] = useState(false);
  const decodeQuery = useDecodedVin(vin);
  const stockNumber = useStockNumberSuggestion(condition);
  const { form, isDirty, submitForm } = useVehicleForm(
    { ...decodeQuery.data, stockNumber },
    FIELD_NAMES,
  );
  const { leaveWithoutPrompt } = useUnsavedChanges(isDirty);

  async function saveDraft(patch) {
    const fields = buildDraftFields(decodeQuery.data, patch);
    const vehicleId = await createDraft({ ...fields, vin, condition, checkDigitOverride });
    toast.showSuccess('Draft created');
    leaveWithoutPrompt(() => openVehicle(vehicleId, 'photos'));
  }

  return {
    form,
    decodeQuery,
    condition,
    setCondition,
    hasCheckDigitError: validateVin(vin) === 'check_digit',
    checkDigitOverride,
    setCheckDigitOverride,
    hasSuggestedStockNumber: stockNumber !== null,
    submitDraft: () => submitForm(saveDraft),
  };
}
