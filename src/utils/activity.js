import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import { formatFieldValue, getFieldLabel, VEHICLE_FIELDS } from '../constants/vehicleFields';
import { formatCount } from './numbers';
import { hasValue } from './values';

const ACTIONS = {
  created: { icon: 'plus', tone: 'info', text: 'Added to inventory' },
  updated: { icon: 'pencil-outline', tone: 'neutral', text: 'Edited' },
  published: { icon: 'web', tone: 'success', text: 'Published' },
  unpublished: { icon: 'web-off', tone: 'warning', text: 'Unpublished' },
  sold: { icon: 'tag-check-outline', tone: 'info', text: 'Marked sold' },
  archived: { icon: 'archive-outline', tone: 'neutral', text: 'Archived' },
  restored: { icon: 'restore', tone: 'warning', text: 'Restored as a draft' },
  photo_added: { icon: 'camera-plus-outline', tone: 'neutral', photoVerb: 'Added' },
  photo_deleted: { icon: 'image-remove', tone: 'neutral', photoVerb: 'Deleted' },
  photos_reordered: { icon: 'image-move', tone: 'neutral', text: 'Reordered photos' },
};

const GROUPED_ACTIONS = ['photo_added', 'photo_deleted', 'photos_reordered'];

/** Returns `{icon, tone, text}`. An action that a newer server introduced reads as an edit. */
export function describeAction({ action, entryCount }) {
  const { icon, tone, text, photoVerb } = ACTIONS[action] ?? ACTIONS.updated;
  return { icon, tone, text: text ?? `${photoVerb} ${formatCount(entryCount, 'photo')}` };
}

function isEmptyValue(value) {
  return !hasValue(value) || value.length === 0;
}

/** Returns text such as "List price $27,450 → $26,900". */
export function describeFieldChange({ fieldName, oldValue, newValue }, location) {
  const label = getFieldLabel(fieldName);
  if (isEmptyValue(newValue)) return `${label} removed`;
  if (VEHICLE_FIELDS[fieldName]?.type === 'longText') {
    return `${label} ${isEmptyValue(oldValue) ? 'added' : 'edited'}`;
  }
  const newText = formatFieldValue(fieldName, newValue, location);
  if (isEmptyValue(oldValue)) return `${label} set to ${newText}`;
  return `${label} ${formatFieldValue(fieldName, oldValue, location)} → ${newText}`;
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
