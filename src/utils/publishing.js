import { hasValue } from './values';

const REQUIRED_FIELD_NAMES = ['year', 'make', 'model', 'mileage', 'listPrice'];

const CHECKLIST_ITEMS = [
  { label: 'Year, make, model', fieldNames: ['year', 'make', 'model'], tab: 'specs' },
  { label: 'Mileage', fieldNames: ['mileage'], tab: 'specs' },
  { label: 'List price', fieldNames: ['listPrice'], tab: 'pricing' },
  { label: 'One uploaded photo', fieldNames: ['photos'], tab: 'photos' },
];

const REQUIREMENT_PHRASES = {
  year: 'the year',
  make: 'the make',
  model: 'the model',
  mileage: 'the mileage',
  listPrice: 'a list price',
  photos: 'a photo',
};

const ACTIONS_BY_STATUS = {
  draft: ['publish', 'archive'],
  published: ['unpublish', 'sell', 'archive'],
  sold: ['archive'],
  archived: ['restore'],
};

/** Returns the names of the fields that block publishing, as the server's error names them. */
export function getMissingPublishFields(vehicle) {
  const fieldNames = REQUIRED_FIELD_NAMES.filter((fieldName) => !hasValue(vehicle[fieldName]));
  return vehicle.photoCount > 0 ? fieldNames : [...fieldNames, 'photos'];
}

export function isPublishable(vehicle) {
  return getMissingPublishFields(vehicle).length === 0;
}

/**
 * Returns `{label, tab, state, missingFieldName}` items. `state` is done, missing, or waiting when
 * all of the vehicle's photos are among the `unsentPhotoCount`.
 */
export function getPublishChecklist(vehicle, unsentPhotoCount) {
  const missingFieldNames = getMissingPublishFields(vehicle);
  return CHECKLIST_ITEMS.map(({ label, fieldNames, tab }) => {
    const missingFieldName = fieldNames.find((name) => missingFieldNames.includes(name));
    if (missingFieldName) return { label, tab, state: 'missing', missingFieldName };

    const isWaiting = fieldNames.includes('photos') && vehicle.photoCount === unsentPhotoCount;
    return { label, tab, state: isWaiting ? 'waiting' : 'done' };
  });
}

/** Returns a phrase such as "the mileage, a list price and a photo". */
export function describeRequirements(fieldNames) {
  return fieldNames
    .map((fieldName) => REQUIREMENT_PHRASES[fieldName])
    .join(', ')
    .replace(/, (?=[^,]*$)/, ' and ');
}

/** Returns the required fields that `patch` would clear from a published `vehicle`. */
export function getClearedPublishFields(vehicle, patch) {
  if (vehicle.status !== 'published') return [];
  return REQUIRED_FIELD_NAMES.filter((fieldName) => patch[fieldName] === null);
}

/** Returns the fields that an `ApiError` names as blocking a publish, in checklist order. */
export function getRefusedPublishFields(error) {
  if (error.code !== 'not_publishable') return [];
  return Object.keys(REQUIREMENT_PHRASES).filter((fieldName) => fieldName in error.fields);
}

export function describeMissingFields(fieldNames) {
  return `Add ${describeRequirements(fieldNames)} before publishing.`;
}

/** Returns the user's text for an `ApiError` from a status change. */
export function describeStatusError(error) {
  const fieldNames = getRefusedPublishFields(error);
  return fieldNames.length === 0 ? error.message : describeMissingFields(fieldNames);
}

/** Returns the tab of Vehicle detail on which the requirement `fieldName` is met. */
export function getRequirementTab(fieldName) {
  return CHECKLIST_ITEMS.find((item) => item.fieldNames.includes(fieldName)).tab;
}

/** Returns the transitions that `status` allows, with the main one first. */
export function getStatusActions(status) {
  return ACTIONS_BY_STATUS[status];
}
