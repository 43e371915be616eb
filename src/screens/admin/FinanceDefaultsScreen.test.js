import { act, screen, waitFor } from '@testing-library/react-native';

import { buildFinanceSettings, buildLocation } from '../../../test/builders';
import {
  disconnectSession,
  enterText,
  pressButton,
  pressControl,
} from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import FinanceDefaultsScreen from './FinanceDefaultsScreen';

const SAVE_ROUTE = 'PUT /locations/location-1/finance-settings';

async function renderFinanceDefaults() {
  const session = await createTestSession();
  session.api.on(SAVE_ROUTE, () => {});
  return { ...session, ...(await renderScreen(FinanceDefaultsScreen, { session })) };
}

test('sends typed amounts and rates as numbers', async () => {
  const { api } = await renderFinanceDefaults();

  await enterText('Sales tax', ' 6.25 %');
  await enterText('Doc fee', '$1,227.50');
  await pressButton('Save');

  expect(api.getRequests(SAVE_ROUTE)[0].body).toMatchObject({
    taxRatePct: 6.25,
    financeSettings: { docFee: 1227.5 },
  });
});

test('goes back after a save without asking to discard', async () => {
  const { getCurrentRoute } = await renderFinanceDefaults();

  await enterText('Sales tax', '6.25');
  await pressButton('Save');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Main'));
});

test('needs a new default when the default term is no longer offered', async () => {
  await renderFinanceDefaults();

  await pressControl('checkbox', '60 mo');
  await pressButton('Save');

  expect(screen.getByText('Choose a default term.')).toBeOnTheScreen();
});

test('ignores the empty credit limit once the credit is no longer capped', async () => {
  const { api } = await renderFinanceDefaults();
  await pressButton(/^Trade-in tax credit/);
  await pressControl('radio', /^Capped/);

  await pressButton(/^Trade-in tax credit/);
  await pressControl('radio', /^No credit/);
  await pressButton('Save');

  expect(api.getRequests(SAVE_ROUTE)[0].body.financeSettings).toMatchObject({
    tradeTaxCredit: 'none',
    tradeTaxCreditCap: null,
  });
});

test('keeps the typed values when a save fails offline', async () => {
  const session = await renderFinanceDefaults();
  await disconnectSession(session);

  await enterText('Sales tax', '8.25');
  await pressButton('Save');

  expect(await screen.findByText(/^Can't reach Lotside/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sales tax')).toHaveDisplayValue('8.25');
});

test("merges another admin's change into the fields that were not edited", async () => {
  const { api, profile } = await renderFinanceDefaults();
  await enterText('Sales tax', '8.25');

  profile.memberships[0].location = buildLocation({
    taxRatePct: 5,
    financeSettings: buildFinanceSettings({ docFee: 499 }),
  });
  await act(async () => api.emitEvent({ type: 'location.updated' }));

  expect(await screen.findByDisplayValue('$499')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sales tax')).toHaveDisplayValue('8.25');
});

test("still guards an edit after another admin's change", async () => {
  const { api, profile } = await renderFinanceDefaults();
  await enterText('Doc fee', '150');
  profile.memberships[0].location = buildLocation({ taxRatePct: 5 });
  await act(async () => api.emitEvent({ type: 'location.updated' }));
  await screen.findByDisplayValue('5%');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
