import { createVersionTracker } from './versionTracker';

test('advances a baseVersion along consecutive steps', () => {
  const versions = createVersionTracker();
  versions.recordStep('vehicle-1', 1, 2);
  versions.recordStep('vehicle-1', 2, 3);

  expect(versions.rebaseVersion('vehicle-1', 1)).toBe(3);
});

test('stops before a version that another user made', () => {
  const versions = createVersionTracker();
  versions.recordStep('vehicle-1', 1, 2);
  versions.recordStep('vehicle-1', 3, 4);

  expect(versions.rebaseVersion('vehicle-1', 1)).toBe(2);
});

test("ignores another vehicle's steps", () => {
  const versions = createVersionTracker();
  versions.recordStep('vehicle-2', 1, 2);

  expect(versions.rebaseVersion('vehicle-1', 1)).toBe(1);
});

test('ignores a change that left the version as it was', () => {
  const versions = createVersionTracker();
  versions.recordStep('vehicle-1', 1, 1);

  expect(versions.rebaseVersion('vehicle-1', 1)).toBe(1);
});
