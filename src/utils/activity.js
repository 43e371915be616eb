import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import {
  formatFieldValue,
  getFieldLabel,
  PRICING_FIELD_NAMES,
  VEHICLE_FIELDS,
} from '../constants/vehicleFields';
import { formatCount } from './numbers';
import { hasValue } from './values';

const ACTIONS = {
  created: { icon: 'plus', tone: 'info', text: 'Added to inventory' },
  updated: { icon: 'pencil-outline', tone: 'neutral', text: 'Edited' },
  published: { icon: 'web', tone: 'success', text: 'Published' },
  unpublished: { icon: 'web-off', tone: 'warning', text: 'Unpublished' },
  sold: { icon: 'handshake-outline', tone: 'info', text: 'Marked sold' },
  archived: { icon: 'archive-outline', tone: 'neutral', text: 'Archived' },
  restored: { icon: 'restore', tone: 'warning', text: 'Restored as a draft' },
  photo_added: { icon: 'camera-plus-outline', tone: 'neutral', photoVerb: 'Added' },
  photo_deleted: { icon: 'image-remove', tone: 'neutral', photoVerb: 'Deleted' },
  photos_reordered: { icon: 'image-move', tone: 'neutral', text: 'Reordered photos' },
};

const PRICING_EDIT = { icon: 'tag-outline', tone: 'warning', text: 'Edited pricing' };

const GROUPED_ACTIONS = ['photo_added', 'photo_deleted', 'photos_reordered'];

const FIELD_ORDER = Object.keys(VEHICLE_FIELDS);

function isEmptyValue(value) {
  return !hasValue(value) || value.length === 0;
}

/** Returns text such as "List price $27,450 → $26,900". */
function describeFieldChange({ fieldName, oldValue, newValue }, location) {
  const label = getFieldLabel(fieldName);
  if (isEmptyValue(newValue)) return `${label} removed`;
  if (VEHICLE_FIELDS[fieldName]?.type === 'longText') {
    return `${label} ${isEmptyValue(oldValue) ? 'added' : 'edited'}`;
  }
  const newText = formatFieldValue(fieldName, newValue, location);
  if (isEmptyValue(oldValue)) return `${label} set to ${newText}`;
  return `${label} ${formatFieldValue(fieldName, oldValue, location)} → ${newText}`;
}

function describeDisclaimerChanges({ fieldName, oldValue, newValue }, location) {
  const describeDifference = (ids, otherIds, verb) =>
    (ids ?? [])
      .filter((id) => !otherIds?.includes(id))
      .map((id) => `Disclaimer ${verb}: ${formatFieldValue(fieldName, [id], location)}`);
  return [
    ...describeDifference(newValue, oldValue, 'added'),
    ...describeDifference(oldValue, newValue, 'removed'),
  ];
}

function describeEdit(changes, location) {
  const lines = [...changes]
    .sort(
      (first, second) =>
        FIELD_ORDER.indexOf(first.fieldName) - FIELD_ORDER.indexOf(second.fieldName),
    )
    .flatMap((change) =>
      change.fieldName === 'disclaimerIds'
        ? describeDisclaimerChanges(change, location)
        : describeFieldChange(change, location),
    );
  const isPricing = changes.some(({ fieldName }) => PRICING_FIELD_NAMES.includes(fieldName));
  const { icon, tone, text } = isPricing ? PRICING_EDIT : ACTIONS.updated;
  return { icon, tone, lines: lines.length > 0 ? lines : [text] };
}

/** Returns `{icon, tone, lines}`. An action that a newer server introduced reads as an edit. */
export function describeActivityRow({ action, changes, entryCount }, location) {
  if (action === 'updated') return describeEdit(changes, location);

  const { icon, tone, text, photoVerb } = ACTIONS[action] ?? ACTIONS.updated;
  return { icon, tone, lines: [text ?? `${photoVerb} ${formatCount(entryCount, 'photo')}`] };
}

function isSameGroup(first, second) {
  return (
    GROUPED_ACTIONS.includes(first.action) &&
    ['action', 'vehicleId', 'actorName'].every((key) => first[key] === second[key])
  );
}

function formatDayHeading(timestamp, now) {
  const dayCount = differenceInCalendarDays(now, timestamp);
  return ['Today', 'Yesterday'][dayCount] ?? format(timestamp, 'EEE, MMM d, yyyy');
}

/**
 * Returns list rows for `entries`, which are newest first. Consecutive equal photo actions of a day
 * become one row with their `entryCount`, and each day's first row has a `dayHeading`.
 */
export function buildActivityRows(entries, now = new Date()) {
  const rows = [];
  for (const entry of entries) {
    const previousRow = rows.at(-1);
    const startsDay = !previousRow || !isSameDay(previousRow.createdAt, entry.createdAt);
    if (!startsDay && isSameGroup(previousRow, entry)) {
      previousRow.entryCount += 1;
    } else {
      const dayHeading = startsDay ? formatDayHeading(entry.createdAt, now) : null;
      rows.push({ ...entry, entryCount: 1, dayHeading });
    }
  }
  return rows;
}
