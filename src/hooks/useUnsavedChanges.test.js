import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildLocation, buildVehicle } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';
import { createTestSession } from '../../test/session';
import AppButton from '../components/AppButton';
import Screen from '../components/Screen';
import { isAppBusy } from '../stores/busyStore';
import { useSignOut } from './useSignOut';
import { useUnsavedChanges } from './useUnsavedChanges';

const MEMBERSHIPS = [
  { role: 'admin', location: buildLocation() },
  {
    role: 'inventory',
    location: buildLocation({ id: 'location-2', name: 'Southside Auto', city: 'Waco' }),
  },
];

function FormScreen({ navigation, route }) {
  const { leaveWithoutPrompt } = useUnsavedChanges(route.params.isDirty);
  const requestSignOut = useSignOut();
  return (
    <Screen title="Form">
      <AppButton label="Save" onPress={() => leaveWithoutPrompt(() => navigation.goBack())} />
      <AppButton label="End session" onPress={requestSignOut} />
    </Screen>
  );
}

async function renderForm({ isDirty }) {
  const session = await createTestSession({ memberships: MEMBERSHIPS, vehicles: [buildVehicle()] });
  const result = await renderScreen(FormScreen, { session, params: { isDirty } });
  return { session, getSessionState: session.services.session.store.getState, ...result };
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function selectSecondLocation() {
  await pressButton(/Switch store/);
  await userEvent.press(await screen.findByRole('radio', { name: /Southside Auto/ }));
}

test('leaves a clean form without asking', async () => {
  const { getCurrentRoute } = await renderForm({ isDirty: false });

  await pressButton('Back');

  expect(getCurrentRoute().name).toBe('Main');
});

test.each([
  ['Discard', 'Main'],
  ['Keep editing', 'Subject'],
])('Back on a dirty form, then %s, ends on route %s', async (answer, expectedRouteName) => {
  const { getCurrentRoute } = await renderForm({ isDirty: true });

  await pressButton('Back');
  await pressButton(answer);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test('leaves a dirty form inside leaveWithoutPrompt', async () => {
  const { getCurrentRoute } = await renderForm({ isDirty: true });

  await pressButton('Save');

  expect(getCurrentRoute().name).toBe('Main');
});

test('marks the app as busy while the form is dirty', async () => {
  await renderForm({ isDirty: true });

  expect(isAppBusy()).toBe(true);
});

test.each([
  ['Discard', 'location-2'],
  ['Keep editing', 'location-1'],
])('a location switch on a dirty form, then %s, ends at %s', async (answer, expectedId) => {
  const { getSessionState } = await renderForm({ isDirty: true });

  await selectSecondLocation();
  await pressButton(answer);

  expect(getSessionState().locationId).toBe(expectedId);
});

test('stays signed in when the user keeps editing a dirty form', async () => {
  const { getSessionState } = await renderForm({ isDirty: true });

  await pressButton('End session');
  await pressButton('Keep editing');

  expect(getSessionState().status).toBe('signedIn');
});

test('signs out with unsent work only after a warning', async () => {
  const { session, getSessionState } = await renderForm({ isDirty: false });
  session.api.isOffline = true;
  await act(() => session.engine.photoActions.addPhotos(buildVehicle(), ['file:///photo.jpg']));

  await pressButton('End session');
  await pressButton('Sign out anyway');

  await waitFor(() => expect(getSessionState().status).toBe('signedOut'));
});
