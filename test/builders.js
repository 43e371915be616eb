/** Builders of API records. Each returns a valid record with `overrides` applied. */

export function buildFinanceSettings(overrides) {
  return {
    allowedTermsMonths: [36, 48, 60, 72],
    defaultTermMonths: 60,
    defaultAprPct: 7,
    docFee: 0,
    taxOnFees: false,
    roundTo: 'cent',
    tradeTaxCredit: 'full',
    tradeTaxCreditCap: null,
    ...overrides,
  };
}

export function buildDisclaimer(overrides) {
  return {
    id: 'disclaimer-1',
    locationId: 'location-1',
    title: 'Dealer financing',
    text: 'Price requires dealer financing.',
    ...overrides,
  };
}

export function buildLocation(overrides) {
  return {
    id: 'location-1',
    name: 'Northgate Motors',
    city: 'Austin',
    timezone: 'America/Chicago',
    taxRatePct: 0,
    financeSettings: buildFinanceSettings(),
    disclaimers: [],
    ...overrides,
  };
}

/** Returns a draft that meets every publish requirement. */
export function buildVehicle(overrides) {
  return {
    id: 'vehicle-1',
    locationId: 'location-1',
    vin: '1HGCM82633A004352',
    stockNumber: 'U1001',
    stockDate: '2027-01-01',
    status: 'draft',
    condition: 'used',
    year: 2003,
    make: 'Honda',
    model: 'Accord',
    trim: 'EX',
    body: null,
    engine: null,
    drivetrain: null,
    transmission: null,
    fuel: null,
    extColor: null,
    intColor: null,
    mileage: 38210,
    listPrice: 25000,
    msrp: null,
    specialPrice: null,
    specialStart: null,
    specialEnd: null,
    disclaimerIds: [],
    disclaimerText: null,
    description: null,
    internalNote: null,
    version: 1,
    changeSequence: 1,
    photoCount: 1,
    thumbnailUrl: '/media/photos/photo-1-thumbnail.jpg',
    createdAt: '2027-01-01T15:00:00Z',
    updatedAt: '2027-01-01T15:00:00Z',
    updatedBy: 'Sales Manager',
    publishedAt: null,
    ...overrides,
  };
}

export function buildPhoto(overrides) {
  const id = overrides?.id ?? 'photo-1';
  return {
    id,
    vehicleId: 'vehicle-1',
    storageKey: `photos/${id}.jpg`,
    url: `/media/photos/${id}.jpg`,
    thumbnailUrl: `/media/photos/${id}-thumbnail.jpg`,
    position: 0,
    width: 2048,
    height: 1536,
    uploadState: 'done',
    createdAt: '2027-01-01T15:00:00Z',
    ...overrides,
  };
}
