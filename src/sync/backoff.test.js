import { getBackoffDelay } from './backoff';

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, 0, 500],
  [0, 1, 1_000],
  [3, 1, 8_000],
  [2_000, 0, 15_000],
  [2_000, 1, 30_000],
])('after %i failures, a random value of %i gives %i ms', (failureCount, random, expected) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(random);

  expect(getBackoffDelay(failureCount)).toBe(expected);
});
