import { countDaysBetween, countDaysInStock } from './dates';
import { getEffectivePrice, isSpecialActive } from './pricing';
import { isPublishable } from './publishing';
import { hasValue } from './values';

export const AGED_STOCK_DAYS = 60;
const WEEK_DAYS = 7;

function isSpecialEndingThisWeek(vehicle, localDate) {
  return (
    isSpecialActive(vehicle, localDate) &&
    hasValue(vehicle.specialEnd) &&
    countDaysBetween(localDate, vehicle.specialEnd) < WEEK_DAYS
  );
}

/** The dashboard's filters over Draft and Published vehicles. A key is Inventory's `filter` param. */
export const VEHICLE_FILTERS = {
  needsPhotos: { label: 'Needs photos', isMatch: (vehicle) => vehicle.photoCount === 0 },
  needsPrice: { label: 'Needs price', isMatch: (vehicle) => !hasValue(vehicle.listPrice) },
  readyToPublish: {
    label: 'Ready to publish',
    isMatch: (vehicle) => vehicle.status === 'draft' && isPublishable(vehicle),
  },
  published: { label: 'Published', isMatch: (vehicle) => vehicle.status === 'published' },
  over60Days: {
    label: 'Over 60 days',
    isMatch: (vehicle, localDate) => countDaysInStock(vehicle, localDate) > AGED_STOCK_DAYS,
  },
  specialsEnding: { label: 'Specials ending this week', isMatch: isSpecialEndingThisWeek },
};

export function filterVehicles(vehicles, filterName, localDate) {
  return vehicles.filter((vehicle) => VEHICLE_FILTERS[filterName].isMatch(vehicle, localDate));
}

function getArrivalKey(vehicle, localDate) {
  return `${vehicle.stockDate ?? localDate} ${vehicle.createdAt}`;
}

function getMileage(vehicle) {
  return vehicle.mileage ?? null;
}

/** The keys equal the API's `sort` values, which order Sold and Archived on the server. */
export const VEHICLE_SORTS = {
  newest: { label: 'Newest first', getKey: getArrivalKey, direction: -1 },
  oldest: { label: 'Oldest first', getKey: getArrivalKey, direction: 1 },
  price: { label: 'Lowest price', getKey: getEffectivePrice, direction: 1 },
  mileage: { label: 'Lowest mileage', getKey: getMileage, direction: 1 },
};

function compareKeys(firstKey, secondKey, direction) {
  if (firstKey === secondKey) return 0;
  if (firstKey === null) return 1;
  if (secondKey === null) return -1;
  return firstKey < secondKey ? -direction : direction;
}

/** Returns a sorted copy. Vehicles that lack the sorted value come last in both directions. */
export function sortVehicles(vehicles, sortName, localDate) {
  const { getKey, direction } = VEHICLE_SORTS[sortName];
  return vehicles
    .map((vehicle) => ({ vehicle, key: getKey(vehicle, localDate) }))
    .sort((first, second) => compareKeys(first.key, second.key, direction))
    .map((entry) => entry.vehicle);
}
