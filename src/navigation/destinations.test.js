import { getDestinations } from './destinations';

test.each([
  ['inventory', []],
  ['sales_manager', []],
  ['admin', ['Team', 'Website']],
])('offers the %s role the admin destinations %j', (role, expectedNames) => {
  const names = getDestinations(role).map(({ name }) => name);

  expect(names.filter((name) => ['Team', 'Website'].includes(name))).toEqual(expectedNames);
});
