import { shallow } from 'zustand/vanilla/shallow';

import { validatePricing } from '../utils/pricing';
import { getMissingPublishFields } from '../utils/publishing';
import { hasValue } from '../utils/values';
import { mergePatches, selectFieldChanges, UNSENT_VERSION } from './changes';

/** The server's changedFields start at one baseVersion, so an update on an older one is left out. */
function selectConflictChanges(fieldChanges) {
  const { baseVersion = UNSENT_VERSION } = fieldChanges[0];
  const endIndex = fieldChanges.findIndex((change) => change.baseVersion < baseVersion);
  return endIndex === -1 ? fieldChanges : fieldChanges.slice(0, endIndex);
}

/**
 * Returns the field-level comparison for a vehicle in conflict, or null. `isDuplicateVin` means
 * that the user's unsent draft has the VIN of `theirVehicle`.
 *
 * - `fields`: each `{fieldName, myValue, theirValue, updatedBy, isOverlap}` where the two differ.
 * - `theirOtherFields`: each `{fieldName, updatedBy}` that only the other side changed.
 */
export function describeConflict(allChanges, vehicleId) {
  const fieldChanges = selectFieldChanges(allChanges, vehicleId);
  if (fieldChanges[0]?.state !== 'conflict') {
    return null;
  }
  const changes = selectConflictChanges(fieldChanges);
  const { vehicle: theirVehicle, changedFields } = changes[0].conflict;
  const isDuplicateVin = changes[0].type === 'create';
  const myPatch = mergePatches(changes);

  function compareField([fieldName, myValue]) {
    const theirValue = theirVehicle[fieldName] ?? null;
    const theirChange = changedFields.find((field) => field.fieldName === fieldName);
    const isOverlap = isDuplicateVin
      ? hasValue(theirValue) && !shallow(theirValue, [])
      : theirChange !== undefined;
    return { fieldName, myValue, theirValue, isOverlap, updatedBy: theirChange?.updatedBy ?? null };
  }

  const fields = Object.entries(myPatch)
    .map(compareField)
    .filter(({ myValue, theirValue }) => !shallow(myValue, theirValue));
  return {
    isDuplicateVin,
    changes,
    theirVehicle,
    editorNames: [...new Set(changedFields.map((field) => field.updatedBy))],
    fields,
    theirOtherFields: changedFields.filter(({ fieldName }) => !(fieldName in myPatch)),
  };
}

/** Returns true when keeping all of the user's values overwrites nobody's edit. */
export function isMergeable(conflict) {
  return !conflict.isDuplicateVin && !conflict.fields.some((field) => field.isOverlap);
}

/** Returns the user's values for `keptFieldNames`. */
export function buildResolvedPatch(conflict, keptFieldNames) {
  const keptFields = conflict.fields.filter(({ fieldName }) => keptFieldNames.includes(fieldName));
  return Object.fromEntries(keptFields.map(({ fieldName, myValue }) => [fieldName, myValue]));
}

/** Returns `{fieldName: errorCode}`: two valid edits can combine into an invalid vehicle. */
export function validateResolution(conflict, keptFieldNames) {
  const vehicle = { ...conflict.theirVehicle, ...buildResolvedPatch(conflict, keptFieldNames) };
  const missingFieldNames = vehicle.status === 'published' ? getMissingPublishFields(vehicle) : [];
  return {
    ...validatePricing(vehicle),
    ...Object.fromEntries(missingFieldNames.map((fieldName) => [fieldName, 'required'])),
  };
}
