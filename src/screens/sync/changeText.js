import { getFieldErrorMessage } from '../../constants/fieldErrors';
import { getFieldLabel } from '../../constants/vehicleFields';
import { formatCount } from '../../utils/numbers';

function listFieldLabels(changes) {
  const fieldNames = new Set(changes.flatMap((change) => Object.keys(change.patch)));
  return [...fieldNames].map(getFieldLabel).join(', ');
}

const CHANGE_TYPES = {
  create: { icon: 'car-outline', describe: () => 'New draft' },
  update: { icon: 'pencil-outline', describe: listFieldLabels },
  uploadPhoto: { icon: 'camera-outline', describe: ({ length }) => formatCount(length, 'photo') },
  reorderPhotos: { icon: 'swap-horizontal', describe: () => 'Photo order' },
  deletePhoto: {
    icon: 'trash-can-outline',
    describe: ({ length }) => formatCount(length, 'deleted photo'),
  },
};

/** Names `changes`, which have one type. */
export function describeChanges(changes) {
  return CHANGE_TYPES[changes[0].type].describe(changes);
}

function describeProgress(changes) {
  const hasState = (state) => changes.some((change) => change.state === state);
  if (hasState('conflict')) return { progressText: 'Needs review', progressColor: 'warning' };
  if (hasState('sent')) return { progressText: 'Sending…', progressColor: 'info' };
  return { progressText: 'Waiting', progressColor: 'textSecondary' };
}

/** Returns one `{type, icon, text, progressText, progressColor}` for each type among `changes`. */
export function summarizeChanges(changes) {
  return Object.entries(CHANGE_TYPES).flatMap(([type, { icon }]) => {
    const matches = changes.filter((change) => change.type === type);
    if (matches.length === 0) return [];
    return { type, icon, text: describeChanges(matches), ...describeProgress(matches) };
  });
}

/** Returns the changes that have an error, in lists that share a type and a reason. */
export function groupChangesByError(changes) {
  const groupsByKey = {};
  for (const change of changes.filter(({ error }) => error)) {
    const key = `${change.type}/${change.error.code}`;
    groupsByKey[key] = [...(groupsByKey[key] ?? []), change];
  }
  return Object.values(groupsByKey);
}

/** Returns one line for each of `fieldErrors`, which is `{fieldName: errorCode}`. */
export function describeFieldErrors(fieldErrors) {
  return Object.entries(fieldErrors)
    .map(([name, code]) => `${getFieldLabel(name)}: ${getFieldErrorMessage(name, code)}`)
    .join('\n');
}

/** The message of `validation_failed` is generic, so its reasons come from the field errors. */
export function describeError({ code, message, fields }) {
  return (code === 'validation_failed' && describeFieldErrors(fields)) || message;
}

export function describeConflictCause({ isDuplicateVin, editorNames, theirVehicle }) {
  if (isDuplicateVin) {
    return `This VIN is already at the store as stock ${theirVehicle.stockNumber}.`;
  }
  return `${editorNames.join(' and ') || 'Someone else'} changed this vehicle before your edit arrived.`;
}
