import { buildActivityEntry } from '../../test/activityBuilder';
import { buildDisclaimer, buildLocation } from '../../test/builders';
import { buildActivityRows, describeActivityRow } from './activity';

function getEditLines(changes) {
  const location = buildLocation({
    disclaimers: [
      buildDisclaimer({ id: 'tax', title: 'Tax' }),
      buildDisclaimer({ id: 'credit', title: 'Credit' }),
    ],
  });
  return describeActivityRow({ action: 'updated', changes }, location).lines;
}

test.each([
  ['listPrice', 27450, 26900, 'List price $27,450 → $26,900'],
  ['mileage', null, 0, 'Mileage set to 0 mi'],
  ['specialPrice', 24000, null, 'Special price removed'],
  ['description', 'One owner.', 'One owner, new tires.', 'Description edited'],
  ['disclaimerIds', ['tax'], ['tax', 'credit'], 'Disclaimer added: Credit'],
  ['disclaimerIds', ['tax'], [], 'Disclaimer removed: Tax'],
])('describes %s from %j to %j', (fieldName, oldValue, newValue, expected) => {
  expect(getEditLines([{ fieldName, oldValue, newValue }])).toEqual([expected]);
});

test('lists the changes of an edit in the order of the forms', () => {
  const changes = [
    { fieldName: 'specialEnd', oldValue: null, newValue: '2027-01-31' },
    { fieldName: 'specialPrice', oldValue: null, newValue: 24000 },
  ];

  expect(getEditLines(changes)).toEqual([
    'Special price set to $24,000',
    'Special end set to Jan 31, 2027',
  ]);
});

test('groups consecutive photo uploads by one user on one vehicle', () => {
  const entries = [
    {},
    {},
    { actorName: 'Dealer Admin' },
    { actorName: 'Dealer Admin', vehicleId: 'vehicle-2' },
  ].map((overrides) => buildActivityEntry({ action: 'photo_added', ...overrides }));

  const actualTexts = buildActivityRows(entries).flatMap((row) => describeActivityRow(row).lines);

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
