import { act, screen, waitFor } from '@testing-library/react-native';

import { respondWithError } from '../../../test/fakeApi';
import {
  disconnectSession,
  enterText,
  pressButton,
  pressControl,
  resizeWindow,
} from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import DecodeReviewScreen from './DecodeReviewScreen';

const VIN = '1HGCM82633A004352';
const DECODED_VIN = {
  vin: VIN,
  year: 2003,
  make: 'Honda',
  model: 'Accord',
  trim: null,
  trimOptions: ['LX', 'EX'],
  body: 'Coupe',
  engine: null,
  drivetrain: null,
  transmission: null,
  fuel: null,
};

async function renderReview({ vin = VIN, decodeVin = () => DECODED_VIN, isOffline = false } = {}) {
  const session = await createTestSession();
  session.api.on('GET /decode/:vin', decodeVin);
  session.api.on('GET /locations/:id/next-stock-number', ({ params }) => ({
    stockNumber: params.condition === 'new' ? 'N2001' : 'U1001',
  }));
  if (isOffline) await disconnectSession(session);
  return { session, ...(await renderScreen(DecodeReviewScreen, { session, params: { vin } })) };
}

/** Presses Create draft and returns the body that reaches the server. */
async function submitDraft(session) {
  await pressButton('Create draft');
  await waitFor(() => expect(session.api.getRequests('POST /vehicles')).toHaveLength(1));
  return session.api.getRequests('POST /vehicles')[0].body;
}

beforeEach(() => resizeWindow(390, 844));

test('sends the decoded and typed fields, without the suggested stock number', async () => {
  const { session } = await renderReview();
  await screen.findByDisplayValue('U1001');
  await pressControl('radio', 'EX');
  await enterText('Mileage', '38,210');
  await enterText('List price', '$25,000');

  expect(await submitDraft(session)).toEqual({
    id: expect.any(String),
    locationId: 'location-1',
    vin: VIN,
    checkDigitOverride: false,
    condition: 'used',
    year: 2003,
    make: 'Honda',
    model: 'Accord',
    trim: 'EX',
    body: 'Coupe',
    mileage: 38210,
    listPrice: 25000,
  });
});

test('sends an edited stock number', async () => {
  const { session } = await renderReview();
  await enterText('Stock number', 'T77');

  expect((await submitDraft(session)).stockNumber).toBe('T77');
});

test('suggests a stock number for the selected condition', async () => {
  await renderReview();

  await pressControl('radio', 'New');

  expect(await screen.findByDisplayValue('N2001')).toBeOnTheScreen();
});

test('a late decode fills the other fields and keeps typed text', async () => {
  let resolveDecode;
  const decodeResponse = new Promise((resolve) => {
    resolveDecode = resolve;
  });
  await renderReview({ decodeVin: () => decodeResponse });
  await enterText('Model', 'Accord Coupe');

  await act(async () => resolveDecode(DECODED_VIN));

  expect(await screen.findByDisplayValue('Honda')).toBeOnTheScreen();
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('Accord Coupe');
});

test('leaves the fields blank when the decode fails', async () => {
  await renderReview({ decodeVin: () => respondWithError(500, { code: 'internal' }) });

  expect(await screen.findByText("This VIN didn't decode")).toBeOnTheScreen();
  expect(screen.getByLabelText('Make')).toHaveDisplayValue('');
});

test('creates a draft with no connection and opens its photos', async () => {
  const { getCurrentRoute } = await renderReview({ isOffline: true });
  await enterText('Mileage', '12');

  await pressButton('Create draft');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'VehicleDetail', params: { tab: 'photos' } }),
  );
});

test('keeps the form when the draft cannot be stored', async () => {
  const { session } = await renderReview();
  await enterText('Mileage', '12');
  session.device.disk.isFull = true;

  await pressButton('Create draft');

  expect(await screen.findByText(/storage/i)).toBeOnTheScreen();
  expect(screen.getByLabelText('Mileage')).toHaveDisplayValue('12');
});

describe('with a wrong check digit', () => {
  const vin = '1HGCM82643A004352';

  test('disables Create draft', async () => {
    await renderReview({ vin });

    expect(screen.getByRole('button', { name: 'Create draft' })).toBeDisabled();
  });

  test('sends the override once it is confirmed', async () => {
    const { session } = await renderReview({ vin });

    await pressControl('switch', 'Use this VIN anyway');

    expect((await submitDraft(session)).checkDigitOverride).toBe(true);
  });
});
