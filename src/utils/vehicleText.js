import { countDaysInStock, formatDate } from './dates';
import { formatMoney } from './money';
import { formatCount, formatMileage } from './numbers';
import { getEffectivePrice } from './pricing';
import { hasValue } from './values';

/** Returns "2019 Ford F-150", or the VIN while the make and model are unknown. */
export function formatVehicleName(vehicle) {
  if (!hasValue(vehicle.make) && !hasValue(vehicle.model)) return vehicle.vin;
  return [vehicle.year, vehicle.make, vehicle.model].filter(hasValue).join(' ');
}

/** Returns the name with its trim: "2019 Ford F-150 Lariat". */
export function formatVehicleTitle(vehicle) {
  return [formatVehicleName(vehicle), vehicle.trim].filter(hasValue).join(' ');
}

/** A queued draft has no stock number until the server assigns one. */
export function formatStockNumber(vehicle) {
  return vehicle.stockNumber ? `Stock ${vehicle.stockNumber}` : 'No stock number yet';
}

/** Returns "Stock U1041 · Lariat", the line under `formatVehicleName`. */
export function formatVehicleSubtitle(vehicle) {
  return [formatStockNumber(vehicle), vehicle.trim].filter(hasValue).join(' · ');
}

export function isInStock(vehicle) {
  return vehicle.status === 'draft' || vehicle.status === 'published';
}

function formatStockAge(dayCount) {
  return dayCount === 0 ? 'Today' : formatCount(dayCount, 'day');
}

/** Returns "U1042 · 38,210 mi · 12 days". Only a vehicle that is in stock has an age. */
export function formatVehicleSummary(vehicle, localDate) {
  return [
    vehicle.stockNumber,
    hasValue(vehicle.mileage) && formatMileage(vehicle.mileage),
    isInStock(vehicle) && formatStockAge(countDaysInStock(vehicle, localDate)),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function formatVehiclePrice(vehicle, localDate) {
  const price = getEffectivePrice(vehicle, localDate);
  return price === null ? 'No price' : formatMoney(price);
}

export function describeSpecialPeriod({ specialStart, specialEnd }, localDate) {
  if (specialStart && localDate < specialStart) {
    return `The special starts ${formatDate(specialStart)}.`;
  }
  if (!specialEnd) return 'The special has no end date.';
  return `The special ${specialEnd < localDate ? 'ended' : 'runs through'} ${formatDate(specialEnd)}.`;
}
