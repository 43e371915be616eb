import { buildVehicle } from '../../test/builders';
import { buildSearchIndex, searchVehicles } from './search';

const accord = buildVehicle({ id: 'accord', trim: null });
const truck = buildVehicle({
  id: 'truck',
  stockNumber: 'T-204',
  vin: '1FTEW1E50KFA00001',
  year: 2019,
  make: 'Ford',
  model: 'F-150',
  trim: 'Lariat',
  internalNote: 'Needs tires',
});

function findIds(query, vehicles = [accord, truck]) {
  return searchVehicles(buildSearchIndex(vehicles), query).map((vehicle) => vehicle.id);
}

test.each([
  ['matches everything for a blank query', '  ', ['accord', 'truck']],
  ['matches a stock number', 'u1001', ['accord']],
  ['matches the end of a VIN', '004352', ['accord']],
  ['ignores case', 'HONDA', ['accord']],
  ['ignores a hyphen in the field', 'f150', ['truck']],
  ['ignores a hyphen in the query', 'u-1001', ['accord']],
  ['matches words in any order', 'lariat 2019 ford', ['truck']],
  ['requires every word', 'ford accord', []],
  ['does not match across two fields', 'fordf150', []],
  ['treats % as text', '%', []],
  ['treats a regular expression as text', '.*', []],
  ['does not search the internal note', 'tires', []],
  ['does not match an empty field as "null"', 'null', []],
])('%s', (_, query, expected) => {
  expect(findIds(query)).toEqual(expected);
});

test('matches the new value of an updated record', () => {
  findIds('lariat', [truck]);

  expect(findIds('platinum', [{ ...truck, trim: 'Platinum' }])).toEqual(['truck']);
});
