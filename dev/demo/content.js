const { NORTHGATE_VEHICLES, RIVERSIDE_VEHICLES } = require('./vehicles');

const PASSWORD = 'lotside-demo-password';

/** Each user is a member of the first `locationCount` locations. */
const USERS = {
  admin: { email: 'admin@example.com', displayName: 'Demo Admin', role: 'admin', locationCount: 3 },
  manager: {
    email: 'manager@example.com',
    displayName: 'Demo Manager',
    role: 'sales_manager',
    locationCount: 2,
  },
  specialist: {
    email: 'inventory@example.com',
    displayName: 'Demo Specialist',
    role: 'inventory',
    locationCount: 1,
  },
  mfaUser: {
    email: 'mfa@example.com',
    displayName: 'Demo MFA Manager',
    role: 'sales_manager',
    locationCount: 1,
  },
};

/** `intakeUser` is the key in `USERS` of the member who adds the location's vehicles. */
const LOCATIONS = [
  {
    details: {
      name: 'Northgate Motors',
      city: 'Austin',
      timezone: 'America/Chicago',
      phone: '(512) 555-0142',
      streetAddress: '100 Example Parkway',
      region: 'TX',
      postalCode: '78753',
      latitude: 30.38,
      longitude: -97.67,
      storeCode: 'NORTHGATE',
    },
    intakeUser: 'specialist',
    firstStockNumber: 1017,
    vehicles: NORTHGATE_VEHICLES,
  },
  {
    details: {
      name: 'Riverside Auto',
      city: 'San Antonio',
      timezone: 'America/Chicago',
      phone: '(210) 555-0177',
      streetAddress: '200 Example Avenue',
      region: 'TX',
      postalCode: '78205',
      latitude: 29.42,
      longitude: -98.49,
      storeCode: 'RIVERSIDE',
    },
    intakeUser: 'manager',
    firstStockNumber: 5201,
    vehicles: RIVERSIDE_VEHICLES,
  },
  { details: { name: 'Summit Trucks', city: 'El Paso', timezone: 'America/Denver' }, vehicles: [] },
];

const FINANCE_DEFAULTS = {
  taxRatePct: 6.25,
  financeSettings: {
    allowedTermsMonths: [36, 48, 60, 72],
    defaultTermMonths: 60,
    defaultAprPct: 6.9,
    docFee: 225,
    taxOnFees: false,
    roundTo: 'cent',
    tradeTaxCredit: 'full',
  },
};

const DISCLAIMERS = {
  standard: {
    title: 'Tax, title and license',
    text: 'Price excludes tax, title and license. Vehicle is subject to prior sale.',
  },
  special: {
    title: 'Limited-time special',
    text: 'Special price is valid through the date shown and cannot be combined with other offers.',
  },
  financing: {
    title: 'Financing',
    text: 'Financing is subject to credit approval. Not all buyers will qualify.',
  },
};

/** Oldest first. `picture` holds options for drawVehicle. */
const ANNOUNCEMENTS = [
  {
    title: 'Sign in with a passkey',
    body: 'Use your face or fingerprint instead of a password and a code. Add a passkey in Settings, under Sign-in and security.',
  },
  {
    title: 'Keep working with no signal',
    body: 'Scan, take photos and edit on the back row. Lotside saves everything on your phone and sends it when you are back in range.',
  },
  {
    title: 'A shot list for every vehicle',
    body: 'The camera now suggests the next angle, from the front three-quarter to the odometer. Skip any shot that you do not need.',
    picture: { body: 'Coupe', color: 'Red' },
  },
];

module.exports = { ANNOUNCEMENTS, DISCLAIMERS, FINANCE_DEFAULTS, LOCATIONS, PASSWORD, USERS };
