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

/** Returns one `{type, icon, text, isSending}` for each type among `changes`. */
export function summarizeChanges(changes) {
  return Object.entries(CHANGE_TYPES).flatMap(([type, { icon, describe }]) => {
    const matches = changes.filter((change) => change.type === type);
    const isSending = matches.some((change) => change.state === 'sent');
    return matches.length === 0 ? [] : { type, icon, text: describe(matches), isSending };
  });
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
