export function buildActivityEntry(overrides) {
  return {
    id: '1',
    vehicleId: 'vehicle-1',
    vehicleTitle: '2003 Honda Accord',
    stockNumber: 'U1001',
    action: 'published',
    changes: [],
    actorName: 'Sales Manager',
    createdAt: '2027-01-08T12:00:00',
    ...overrides,
  };
}
