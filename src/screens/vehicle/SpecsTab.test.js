import { screen, waitFor } from '@testing-library/react-native';

import {
  disconnectSession,
  emitLiveEdit,
  enterText,
  pressButton,
} from '../../../test/interactions';
import { renderVehicleDetail } from '../../../test/renderVehicleDetail';

function renderSpecs(fields) {
  return renderVehicleDetail({ tab: 'specs', fields });
}

test('sends only the edited field', async () => {
  const { getSentPatches } = await renderSpecs();

  await enterText('Mileage', '40,000');
  await pressButton('Save');

  await waitFor(() => expect(getSentPatches()).toEqual([{ mileage: 40000 }]));
});

test('marks an offline save as queued', async () => {
  const { session } = await renderSpecs();
  await disconnectSession(session);

  await enterText('Mileage', '40000');
  await pressButton('Save');

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
});

test('keeps the edit when it cannot be stored', async () => {
  const { session } = await renderSpecs();
  session.device.disk.isFull = true;

  await enterText('Mileage', '40000');
  await pressButton('Save');

  expect(await screen.findByText(/storage/i)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Specs, unsaved edits' })).toBeOnTheScreen();
});

test('Discard restores the saved value', async () => {
  await renderSpecs();
  await enterText('Mileage', '40000');

  await pressButton('Discard');
  await pressButton('Discard');

  expect(screen.getByLabelText('Mileage')).toHaveDisplayValue('38,210');
});

describe('a live change', () => {
  test('updates unedited fields and keeps typed text', async () => {
    const { session } = await renderSpecs();
    await enterText('Mileage', '400');

    await emitLiveEdit(session, 'vehicle-1', { mileage: 39000, extColor: 'Blue' });

    expect(await screen.findByDisplayValue('Blue')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mileage')).toHaveDisplayValue('400');
  });

  test('keeps typed text through a second live change', async () => {
    const { session } = await renderSpecs();
    await enterText('Mileage', '400');

    await emitLiveEdit(session, 'vehicle-1', { extColor: 'Blue' });
    await emitLiveEdit(session, 'vehicle-1', { extColor: 'Red' });

    expect(await screen.findByDisplayValue('Red')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mileage')).toHaveDisplayValue('400');
  });

  test('during an edit changes neither the patch nor baseVersion', async () => {
    const { session } = await renderSpecs();
    await enterText('Mileage', '400');
    await emitLiveEdit(session, 'vehicle-1', { extColor: 'Blue' });

    await pressButton('Save');

    await waitFor(() =>
      expect(session.api.getRequests('PATCH /vehicles/vehicle-1')[0].body).toEqual({
        patch: { mileage: 400 },
        baseVersion: 1,
      }),
    );
  });

  test('updates a field after its edit was saved', async () => {
    const { session, getSentPatches } = await renderSpecs();
    await enterText('Mileage', '40000');
    await pressButton('Save');
    await waitFor(() => expect(getSentPatches()).toHaveLength(1));

    await emitLiveEdit(session, 'vehicle-1', { mileage: 41000 });

    expect(await screen.findByDisplayValue('41,000')).toBeOnTheScreen();
  });
});

describe('clearing a required field of a published vehicle', () => {
  async function clearMileage() {
    const detail = await renderSpecs({ status: 'published' });
    await enterText('Mileage', '');
    await pressButton('Save');
    return detail;
  }

  test('unpublishes it and saves once confirmed', async () => {
    const { session } = await clearMileage();

    await pressButton('Unpublish and save');

    await waitFor(() =>
      expect(session.inventory.getVehicle('vehicle-1')).toMatchObject({
        status: 'draft',
        mileage: null,
      }),
    );
  });

  test('saves nothing when the offer is declined', async () => {
    const { getSentPatches } = await clearMileage();

    await pressButton('Keep editing');

    expect(getSentPatches()).toEqual([]);
  });
});
