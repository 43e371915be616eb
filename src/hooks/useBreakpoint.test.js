import { renderHook } from '@testing-library/react-native';

import { resizeWindow } from '../../test/interactions';
import { useBreakpoint } from './useBreakpoint';

test.each([
  ['an upright phone', 390, 844, { hasDetailPane: false, isTablet: false }],
  ['a phone in landscape', 956, 440, { hasDetailPane: false, isTablet: false }],
  ['an upright small tablet', 744, 1133, { hasDetailPane: true, isTablet: false }],
  ['a small tablet in landscape', 1133, 744, { hasDetailPane: true, isTablet: true }],
])('classifies %s', async (_, width, height, expected) => {
  await resizeWindow(width, height);

  const { result } = renderHook(useBreakpoint);

  expect(result.current).toMatchObject(expected);
});
