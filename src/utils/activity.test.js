import { buildActivityEntry } from '../../test/activityBuilder';
import { buildDisclaimer, buildLocation } from '../../test/builders';
import { buildActivityRows, describeAction, describeFieldChange } from './activity';

test.each([
  ['listPrice', 27450, 26900, 'List price $27,450 → $26,900'],
  ['mileage', null, 0, 'Mileage set to 0 mi'],
  ['specialPrice', 24000, null, 'Special price removed'],
  ['description', 'One owner.', 'One owner, new tires.', 'Description edited'],
  ['disclaimerIds', [], ['disclaimer-1'], 'Disclaimers set to Dealer financing'],
])('describes %s from %j to %j', (fieldName, oldValue, newValue, expected) => {
  const location = buildLocation({ disclaimers: [buildDisclaimer()] });

  expect(describeFieldChange({ fieldName, oldValue, newValue }, location)).toBe(expected);
});

test('groups consecutive photo uploads by one user on one vehicle', () => {
  const entries = [
    {},
    {},
    { actorName: 'Dealer Admin' },
    { actorName: 'Dealer Admin', vehicleId: 'vehicle-2' },
  ].map((overrides) => buildActivityEntry({ action: 'photo_added', ...overrides }));

  const actualTexts = buildActivityRows(entries).map((row) => describeAction(row).text);

  expect(actualTexts).toEqual(['Added 2 photos', 'Added 1 photo', 'Added 1 photo']);
});

test('keeps consecutive edits as separate rows', () => {
  const entry = buildActivityEntry({ action: 'updated' });

  expect(buildActivityRows([entry, entry])).toHaveLength(2);
});

test('gives a heading to the first row of each day', () => {
  const entries = ['08T09:00', '08T00:01', '07T23:59', '05T12:00'].map((dayAndTime) =>
    buildActivityEntry({ createdAt: `2027-01-${dayAndTime}` }),
  );

  const rows = buildActivityRows(entries, new Date('2027-01-08T10:00'));

  expect(rows.map((row) => row.dayHeading)).toEqual([
    'Today',
    null,
    'Yesterday',
    'Tue, Jan 5, 2027',
  ]);
});
