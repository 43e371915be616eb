import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { createMutex } from '../sync/concurrency';

const CAPTURE_TIMEOUT_MS = 10_000;

/** Android never settles a capture whose camera was closed or has not started. */
function takePicture(camera) {
  let timer;
  const capture = camera.takePictureAsync();
  const timeout = new Promise((resolve, reject) => {
    const error = new Error(`takePictureAsync exceeded ${CAPTURE_TIMEOUT_MS} ms`);
    timer = setTimeout(() => reject(error), CAPTURE_TIMEOUT_MS);
  });
  return Promise.race([capture, timeout]).finally(() => clearTimeout(timer));
}

/**
 * Returns `capturePhoto()`, which resolves to `{uri}` from the camera at `cameraRef`. Captures run
 * one at a time, because iOS rejects one that overlaps another. Unmounting the camera cancels its
 * capture, so leaving the screen waits for the pending ones, or until one exceeds the timeout.
 */
export function usePhotoCapture() {
  const navigation = useNavigation();
  const cameraRef = useRef(null);
  const [runExclusive] = useState(createMutex);
  const [pendingCount, setPendingCount] = useState(0);
  const [exitAction, setExitAction] = useState(null);

  usePreventRemove(pendingCount > 0, ({ data }) => setExitAction(data.action));

  useEffect(() => {
    if (!exitAction) return undefined;
    const delay = pendingCount > 0 ? CAPTURE_TIMEOUT_MS : 0;
    const timer = setTimeout(() => navigation.dispatch(exitAction), delay);
    return () => clearTimeout(timer);
  }, [exitAction, navigation, pendingCount]);

  async function capturePhoto() {
    setPendingCount((count) => count + 1);
    try {
      return await runExclusive(() => takePicture(cameraRef.current));
    } catch (cause) {
      throw new Error('The camera missed that photo. Take it again.', { cause });
    } finally {
      setPendingCount((count) => count - 1);
    }
  }

  return { cameraRef, capturePhoto, isExiting: exitAction !== null };
}
