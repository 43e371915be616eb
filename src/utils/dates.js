import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a yyyy-MM-dd string throughout the app, so dates compare as strings.

// Constructing a formatter crosses into native code on Hermes, which is too slow for each render.
const formattersByTimezone = new Map();

function getDateFormatter(timezone) {
  if (!formattersByTimezone.has(timezone)) {
    const options = { timeZone: timezone, year: 'numeric', month: '2-digit', day: '2-digit' };
    formattersByTimezone.set(timezone, new Intl.DateTimeFormat('en-US', options));
  }
  return formattersByTimezone.get(timezone);
}

/** Returns the calendar date at `instant` in the IANA `timezone`. */
export function getLocalDate(timezone, instant = new Date()) {
  const [month, day, year] = getDateFormatter(timezone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the number of days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  // `Date.parse` reads a calendar date as UTC, which has no daylight saving time.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Returns 0 for a future `stockDate`, and for a queued draft that has none yet. */
export function countDaysInStock(vehicle, localDate) {
  return vehicle.stockDate ? Math.max(0, countDaysBetween(vehicle.stockDate, localDate)) : 0;
}

/** Formats a calendar date as "Mar 31, 2027". */
export function formatDate(date) {
  return format(parseISO(date), 'MMM d, yyyy');
}
