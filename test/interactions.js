import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

/** Presses the last control with `role` and `name`, which is the topmost when a dialog repeats it. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name });
  // The handler's promise is not awaited, because it may be waiting for a dialog's answer.
  await act(async () => {
    fireEvent.press(controls.at(-1));
  });
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Applies a colleague's `patch` on the fake server of `session` and delivers its live event. */
export async function emitLiveEdit(session, vehicleId, patch) {
  const vehicle = session.inventory.editVehicle(vehicleId, patch);
  const { locationId, changeSequence } = vehicle;
  await act(async () => {
    session.api.emitEvent({ type: 'vehicle.updated', locationId, changeSequence, vehicle });
  });
}

export async function disconnectSession(session) {
  session.api.isOffline = true;
  await act(async () => session.device.network.emit(false));
}

export async function resizeWindow(width, height) {
  await act(async () => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
}
