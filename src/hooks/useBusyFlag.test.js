import { renderHook } from '@testing-library/react-native';

import { isAppBusy } from '../stores/busyStore';
import { useBusyFlag } from './useBusyFlag';

test('marks the app as busy while isBusy is true', () => {
  renderHook(useBusyFlag, { initialProps: true });

  expect(isAppBusy()).toBe(true);
});

test('clears the flag when isBusy becomes false', () => {
  const { rerender } = renderHook(useBusyFlag, { initialProps: true });

  rerender(false);

  expect(isAppBusy()).toBe(false);
});

test('clears the flag on unmount', () => {
  const { unmount } = renderHook(useBusyFlag, { initialProps: true });

  unmount();

  expect(isAppBusy()).toBe(false);
});
