const { addDays } = require('date-fns/addDays');

const { DISCLAIMERS, FINANCE_DEFAULTS } = require('./content');
const { createVehicle } = require('./records');

const COST_TO_PRICE_RATIO = 0.88;
const NEW_VEHICLE_DISCOUNT = 750;
const INTERIOR_COLORS = ['Black', 'Gray', 'Tan'];

function formatDateFromToday(dayCount, timeZone) {
  // The en-CA locale writes yyyy-MM-dd.
  return addDays(new Date(), dayCount).toLocaleDateString('en-CA', { timeZone });
}

function buildVehicleFields(row, { location, disclaimerIds, stockSequence }) {
  const { daysInStock, discount, specialDaysLeft, ...fields } = row;
  const { year, make, model, trim, condition, listPrice } = fields;
  const isNew = condition === 'new';
  const summary = isNew
    ? 'Includes the full factory warranty.'
    : 'Inspected, serviced and detailed in our shop, and comes with two keys.';
  return {
    ...fields,
    locationId: location.id,
    stockNumber: `${isNew ? 'N' : 'U'}${stockSequence}`,
    stockDate: formatDateFromToday(-daysInStock, location.timezone),
    transmission: 'Automatic',
    intColor: INTERIOR_COLORS[stockSequence % INTERIOR_COLORS.length],
    description: `This ${year} ${make} ${model} ${trim} is ready for a test drive. ${summary}`,
    msrp: isNew ? listPrice + NEW_VEHICLE_DISCOUNT : null,
    disclaimerIds: [disclaimerIds.standard],
  };
}

function buildDiscountPatch({ listPrice, discount, specialDaysLeft }, { location, disclaimerIds }) {
  if (specialDaysLeft === undefined) return { listPrice: listPrice - discount };
  return {
    specialPrice: listPrice - discount,
    specialEnd: formatDateFromToday(specialDaysLeft, location.timezone),
    disclaimerIds: [disclaimerIds.standard, disclaimerIds.special],
  };
}

async function updateVehicle(api, vehicleId, patch) {
  const { version } = await api.get(`/vehicles/${vehicleId}`);
  await api.patch(`/vehicles/${vehicleId}`, { patch, baseVersion: version });
}

/** Resolves to the id of each of `DISCLAIMERS`, by its key. */
async function configureLocation(api, location, details) {
  const locationPath = `/locations/${location.id}`;
  await api.put(locationPath, details);
  await api.put(`${locationPath}/finance-settings`, FINANCE_DEFAULTS);
  const disclaimerIds = {};
  for (const [key, disclaimer] of Object.entries(DISCLAIMERS)) {
    disclaimerIds[key] = (await api.post(`${locationPath}/disclaimers`, disclaimer)).id;
  }
  return disclaimerIds;
}

/** Fills `location` from its entry in `LOCATIONS`. Each role does its own part, as Activity shows. */
async function stockLocation(apisByUser, location, content) {
  const { details, vehicles: rows, intakeUser, firstStockNumber } = content;
  const disclaimerIds = await configureLocation(apisByUser.admin, location, details);

  const discountsByVehicleId = new Map();
  for (const [index, row] of rows.entries()) {
    const context = { location, disclaimerIds, stockSequence: firstStockNumber + index };
    const { id } = await createVehicle(apisByUser[intakeUser], buildVehicleFields(row, context));
    if (row.listPrice) {
      const dealerCost = Math.round(row.listPrice * COST_TO_PRICE_RATIO);
      await updateVehicle(apisByUser.manager, id, { dealerCost });
    }
    if (row.discount) discountsByVehicleId.set(id, buildDiscountPatch(row, context));
  }

  for (const [vehicleId, patch] of discountsByVehicleId) {
    await updateVehicle(apisByUser.manager, vehicleId, patch);
  }
}

module.exports = { stockLocation };
