const { writeFile } = require('node:fs/promises');
const path = require('node:path');
const { addDays } = require('date-fns/addDays');

const { renderVehicleJpeg } = require('../pictures/renderVehicleJpeg');
const { runServerCommand } = require('../stack/server');
const { STATE_DIRECTORY } = require('../stack/settings');
const {
  ANNOUNCEMENTS,
  DISCLAIMERS,
  FINANCE_DEFAULTS,
  LOCATIONS,
  PASSWORD,
  USERS,
} = require('./content');
const { saveMfaSecret } = require('./mfaSecret');
const {
  createLocation,
  createSession,
  createUser,
  createVehicle,
  enrollMfa,
} = require('./records');

const COST_TO_PRICE_RATIO = 0.88;
const NEW_VEHICLE_DISCOUNT = 750;
const INTERIOR_COLORS = ['Black', 'Gray', 'Tan'];

function formatDateFromToday(dayCount, timeZone) {
  // The en-CA locale writes yyyy-MM-dd.
  return addDays(new Date(), dayCount).toLocaleDateString('en-CA', { timeZone });
}

function buildVehicleFields(row, { location, disclaimerIds, stockSequence }) {
  const { daysInStock, specialDiscount, specialDaysLeft, ...fields } = row;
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
    dealerCost: listPrice && Math.round(listPrice * COST_TO_PRICE_RATIO),
    msrp: isNew ? listPrice + NEW_VEHICLE_DISCOUNT : null,
    disclaimerIds: [disclaimerIds.standard],
    ...(specialDiscount && {
      specialPrice: listPrice - specialDiscount,
      specialStart: formatDateFromToday(-3, location.timezone),
      specialEnd: formatDateFromToday(specialDaysLeft, location.timezone),
      disclaimerIds: [disclaimerIds.standard, disclaimerIds.special],
    }),
  };
}

async function stockLocation(api, location, { details, vehicles, firstStockNumber }) {
  const locationPath = `/locations/${location.id}`;
  await api.put(locationPath, details);
  await api.put(`${locationPath}/finance-settings`, FINANCE_DEFAULTS);
  const disclaimerIds = {};
  for (const [name, disclaimer] of Object.entries(DISCLAIMERS)) {
    disclaimerIds[name] = (await api.post(`${locationPath}/disclaimers`, disclaimer)).id;
  }
  for (const [index, row] of vehicles.entries()) {
    const stockSequence = firstStockNumber + index;
    await createVehicle(api, buildVehicleFields(row, { location, disclaimerIds, stockSequence }));
  }
}

async function publishAnnouncement(settings, { title, body, picture }) {
  const args = ['announcement', 'publish', `--title=${title}`, `--body=${body}`];
  if (picture) {
    const imagePath = path.join(STATE_DIRECTORY, 'announcement.jpg');
    await writeFile(imagePath, await renderVehicleJpeg(picture));
    args.push(`--image=${imagePath}`);
  }
  await runServerCommand(settings, args);
}

/** Fills the empty database of a running server. */
async function loadDemoData(settings) {
  const locations = await Promise.all(
    LOCATIONS.map(({ details }) => createLocation(settings, details)),
  );
  await Promise.all(
    Object.values(USERS).map(({ role, locationCount, ...user }) => {
      const memberships = locations.slice(0, locationCount).map((location) => ({ location, role }));
      return createUser(settings, { ...user, password: PASSWORD, memberships });
    }),
  );

  const mfaSession = await createSession(settings, { ...USERS.mfaUser, password: PASSWORD });
  saveMfaSecret(settings, (await enrollMfa(mfaSession.api)).secret);

  const { api } = await createSession(settings, { ...USERS.admin, password: PASSWORD });
  await Promise.all(
    locations.map((location, index) => stockLocation(api, location, LOCATIONS[index])),
  );

  for (const announcement of ANNOUNCEMENTS) {
    await publishAnnouncement(settings, announcement);
  }
}

function describeDemoLogins() {
  const lines = Object.values(USERS).map((user) => {
    const note = user === USERS.mfaUser ? ', with a code from `npm run dev:mfa-code`' : '';
    return `  ${user.email.padEnd(24)}${user.role}${note}`;
  });
  return [`Test logins, all with the password ${PASSWORD}`, ...lines].join('\n');
}

module.exports = { describeDemoLogins, loadDemoData };
