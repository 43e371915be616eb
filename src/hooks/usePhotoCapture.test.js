import { act, renderHook } from '@testing-library/react-native';

import { usePhotoCapture } from './usePhotoCapture';

jest.mock('@react-navigation/native', () => ({
  useNavigation: jest.fn(),
  usePreventRemove: jest.fn(),
}));

jest.useFakeTimers();

test('a capture that never settles fails after 10 seconds, and the next one runs', async () => {
  const { cameraRef, capturePhoto } = renderHook(usePhotoCapture).result.current;
  const takePictureAsync = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValueOnce({ uri: 'file:///second.jpg' });
  cameraRef.current = { takePictureAsync };

  const outcomes = await act(async () => {
    const captures = Promise.allSettled([capturePhoto(), capturePhoto()]);
    await jest.advanceTimersByTimeAsync(10_000);
    return captures;
  });

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
