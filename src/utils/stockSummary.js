import { countDaysInStock } from './dates';
import { sumMoney } from './money';
import { hasValue } from './values';
import { AGED_STOCK_DAYS } from './vehicleFilters';

const AGE_RANGES = [
  { label: '0–15', maxDays: 15 },
  { label: '16–30', maxDays: 30 },
  { label: '31–60', maxDays: 60 },
  { label: '61–90', maxDays: 90 },
  { label: '91+', maxDays: Infinity },
];

/** Returns `{label, isAged, count}` for each range of days in stock on `localDate`. */
export function countVehiclesByAge(vehicles, localDate) {
  const ranges = AGE_RANGES.map(({ label, maxDays }) => ({
    label,
    isAged: maxDays > AGED_STOCK_DAYS,
    count: 0,
  }));
  for (const vehicle of vehicles) {
    const dayCount = countDaysInStock(vehicle, localDate);
    ranges[AGE_RANGES.findIndex(({ maxDays }) => dayCount <= maxDays)].count += 1;
  }
  return ranges;
}

/** Returns the sum of the money field `fieldName`, and the count of vehicles that have a value. */
export function sumVehicleField(vehicles, fieldName) {
  const amounts = vehicles.map((vehicle) => vehicle[fieldName]).filter(hasValue);
  return { total: sumMoney(amounts), vehicleCount: amounts.length };
}
