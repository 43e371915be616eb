import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildVehicle } from '../../../test/builders';
import { createFakeCamera, createFakeDevice } from '../../../test/fakeDevice';
import {
  disconnectSession,
  enterText,
  pressButton,
  resizeWindow,
} from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import VinScannerScreen from './VinScannerScreen';

const VIN = '1HGCM82633A004352';
const DECODE_REVIEW_ROUTE = { name: 'DecodeReview', params: { vin: VIN } };

async function renderScanner(sessionOptions) {
  const session = await createTestSession(sessionOptions);
  return { session, ...(await renderScreen(VinScannerScreen, { session })) };
}

/** Reports `payloads` in one burst, before React can render. */
async function scanPayloads(payloads) {
  const { onBarcodeScanned } = screen.getByTestId('camera-view').props;
  await act(async () => {
    payloads.forEach((data) => onBarcodeScanned({ type: 'org.iso.Code39', data }));
  });
}

async function typeVin(text) {
  await pressButton('Type VIN');
  await enterText('VIN', text);
  await pressButton('Continue');
}

beforeEach(() => resizeWindow(390, 844));

test('keeps scanning after a single read', async () => {
  const { getCurrentRoute } = await renderScanner();

  await scanPayloads([VIN]);

  expect(getCurrentRoute().name).toBe('Subject');
});

test('opens Decode Review after two equal reads', async () => {
  const { getCurrentRoute } = await renderScanner();

  await scanPayloads([`I${VIN}`, `I${VIN}`]);

  await waitFor(() => expect(getCurrentRoute()).toEqual(DECODE_REVIEW_ROUTE));
});

test('accepts a burst of reads once', async () => {
  const { session } = await renderScanner();

  await scanPayloads(Array(10).fill(VIN));

  expect(session.device.haptics.notifySuccess).toHaveBeenCalledTimes(1);
});

test('scans with no connection', async () => {
  const { session, getCurrentRoute } = await renderScanner();
  await disconnectSession(session);

  await scanPayloads([VIN, VIN]);

  await waitFor(() => expect(getCurrentRoute()).toEqual(DECODE_REVIEW_ROUTE));
});

test('unmounts the camera when another screen covers it', async () => {
  await renderScanner();

  await scanPayloads([VIN, VIN]);

  await waitFor(() =>
    expect(screen.queryAllByTestId('camera-view', { includeHiddenElements: true })).toHaveLength(0),
  );
});

test('turns the torch on', async () => {
  await renderScanner();

  await pressButton('Turn flashlight on');

  expect(screen.getByTestId('camera-view')).toHaveProp('enableTorch', true);
});

test('zooms in', async () => {
  await renderScanner();

  await pressButton('Zoom');

  expect(screen.getByTestId('camera-view')).toHaveProp(
    'zoom',
    Platform.select({ ios: 0.15, android: 0.3 }),
  );
});

test('suggests 0 for a typed letter O', async () => {
  await renderScanner();

  await typeVin('1HGCM82633AO04352');

  expect(await screen.findByText(/Try the number 0/)).toBeOnTheScreen();
});

describe('with the camera permission denied', () => {
  function renderDeniedScanner() {
    return renderScanner({ device: createFakeDevice({ camera: createFakeCamera('denied') }) });
  }

  test('opens the system settings', async () => {
    const { session } = await renderDeniedScanner();

    await pressButton('Open settings');

    expect(session.device.linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('offers no camera controls', async () => {
    await renderDeniedScanner();

    expect(screen.queryAllByRole('button', { name: /Zoom|flashlight/ })).toEqual([]);
  });

  test('accepts a VIN typed in lowercase with spaces and hyphens', async () => {
    const { getCurrentRoute } = await renderDeniedScanner();

    await typeVin(' 1hgcm826 33a-004352 ');

    await waitFor(() => expect(getCurrentRoute()).toEqual(DECODE_REVIEW_ROUTE));
  });
});

describe('with a VIN that exists at the location', () => {
  test.each(['draft', 'published', 'sold', 'archived'])('opens the %s vehicle', async (status) => {
    const { getCurrentRoute } = await renderScanner({ vehicles: [buildVehicle({ status })] });
    await scanPayloads([VIN, VIN]);

    await pressButton('Open existing');

    expect(getCurrentRoute()).toEqual({
      name: 'VehicleDetail',
      params: { vehicleId: 'vehicle-1' },
    });
  });

  test.each([
    ['sold', ['/vehicles/vehicle-1/archive', '/vehicles/vehicle-1/restore']],
    ['archived', ['/vehicles/vehicle-1/restore']],
  ])('restocks a %s vehicle through the allowed transitions', async (status, expected) => {
    const { session } = await renderScanner({ vehicles: [buildVehicle({ status })] });
    await scanPayloads([VIN, VIN]);

    await pressButton('Restock as a draft');
    await screen.findByText(/Back in stock/);

    const requests = session.api.requests.filter(({ method }) => method === 'POST');
    expect(requests.map(({ path }) => path)).toEqual(expected);
  });

  test('scans again after Scan another', async () => {
    const { getCurrentRoute } = await renderScanner({ vehicles: [buildVehicle()] });
    await scanPayloads([VIN, VIN]);

    await pressButton('Scan another');
    await scanPayloads(['1M8GDM9AXKP042788', '1M8GDM9AXKP042788']);

    await waitFor(() => expect(getCurrentRoute().params).toEqual({ vin: '1M8GDM9AXKP042788' }));
  });
});
