import { isAppBusy } from '../stores/busyStore';

/**
 * Downloads an update whenever the app becomes active, and applies it on a later return to the
 * foreground that interrupts nothing. Returns a function that stops it.
 */
export function startBackgroundUpdates({ updates, appState }) {
  let isDownloading = false;
  let isUpdateReady = false;
  let wasIdleOnBackground = false;

  async function downloadUpdate() {
    isDownloading = true;
    try {
      isUpdateReady = (await updates.downloadUpdate()) || isUpdateReady;
    } catch {
      // A lot often has no signal. The next foreground retries.
    } finally {
      isDownloading = false;
    }
  }

  function handleForeground() {
    if (isUpdateReady && wasIdleOnBackground && !isAppBusy()) {
      updates.restartApp().catch((error) => console.warn('restart to apply an update:', error));
    } else if (!isDownloading) {
      downloadUpdate();
    }
    wasIdleOnBackground = false;
  }

  // On Android a picker or passkey prompt backgrounds the app, and its result can arrive before
  // the foreground event. So the busy state is also sampled here.
  function handleBackground() {
    wasIdleOnBackground = !isAppBusy();
  }

  return appState.subscribe((isActive) => (isActive ? handleForeground() : handleBackground()));
}
