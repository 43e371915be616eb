import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPhoto, buildVehicle } from '../../../test/builders';
import { respondWithError } from '../../../test/fakeApi';
import {
  disconnectSession,
  enterText,
  pressButton,
  pressControl,
} from '../../../test/interactions';
import { renderVehicleDetail } from '../../../test/renderVehicleDetail';
import { waitForSyncState } from '../../../test/session';
import { createDeferred } from '../../../test/syncHelpers';

test.each(['overview', 'payments'])('%s shows no dealer cost or internal note', async (tab) => {
  await renderVehicleDetail({ tab, fields: { dealerCost: 21500, internalNote: 'Needs tires' } });

  expect(screen.queryByText(/21,500|margin|Needs tires/i)).not.toBeOnTheScreen();
});

test.each([
  ['overview', 'Subject'],
  ['payments', 'Subject'],
  ['pricing', 'Conflict'],
])('after a dealer cost conflict arises on %s, the route is %s', async (tab, expectedRouteName) => {
  const { session, getCurrentRoute } = await renderVehicleDetail({ tab });
  const { device, engine, inventory } = session;
  inventory.editVehicle('vehicle-1', { dealerCost: 21500 });
  await act(async () => {
    device.network.emit(false);
    await engine.vehicleActions.savePatch(buildVehicle(), { dealerCost: 21000 }, 1);
  });

  await act(async () => device.network.emit(true));
  await waitForSyncState(engine, 'vehicle-1', 'conflict');

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test('a missing checklist item opens the tab that fixes it', async () => {
  await renderVehicleDetail({ fields: { listPrice: null } });

  await pressButton('List price: missing');

  expect(screen.getByRole('tab', { name: 'Pricing' })).toBeSelected();
});

test("Overview links to the vehicle's activity", async () => {
  const { getCurrentRoute } = await renderVehicleDetail();

  await pressButton(/^Activity/);

  expect(getCurrentRoute()).toEqual({
    name: 'VehicleActivity',
    params: { vehicleId: 'vehicle-1' },
  });
});

describe('unsaved edits', () => {
  test('survive a tab switch', async () => {
    await renderVehicleDetail({ tab: 'specs' });
    await enterText('Mileage', '40000');

    await pressControl('tab', 'Payments');
    await pressControl('tab', 'Specs, unsaved edits');

    expect(screen.getByLabelText('Mileage')).toHaveDisplayValue('40000');
  });

  test('prompt before the screen closes', async () => {
    const { navigationRef } = await renderVehicleDetail({ tab: 'specs' });
    await enterText('Mileage', '40000');

    await act(async () => navigationRef.goBack());

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('on both tabs are saved before publishing', async () => {
    const { session } = await renderVehicleDetail({ tab: 'specs' });
    await enterText('Mileage', '40000');
    await pressControl('tab', 'Pricing');
    await enterText('List price', '23000');

    await pressButton('Save & publish');
    await screen.findByText('Published to your website');

    expect(session.inventory.getVehicle('vehicle-1')).toMatchObject({
      status: 'published',
      mileage: 40000,
      listPrice: 23000,
    });
  });

  test('that are invalid block publishing and are shown', async () => {
    const { session } = await renderVehicleDetail({ tab: 'pricing' });
    await enterText('List price', '23.000');
    await pressControl('tab', 'Overview');

    await pressButton('Save & publish');

    expect(await screen.findByText('Write it like 25,000 or 25.50.')).toBeOnTheScreen();
    expect(session.inventory.getVehicle('vehicle-1').status).toBe('draft');
  });
});

describe('Publish', () => {
  test('reports a missing field without waiting for the server', async () => {
    const { session } = await renderVehicleDetail({
      fields: { mileage: null },
      photos: [buildPhoto()],
    });

    await pressButton('Publish');

    expect(await screen.findByText('Add the mileage before publishing.')).toBeOnTheScreen();
    expect(session.api.getRequests('POST /vehicles/vehicle-1/publish')).toEqual([]);
  });

  test('waits for a first photo that is still being resized', async () => {
    const { session } = await renderVehicleDetail({ tab: 'photos', fields: { photoCount: 0 } });
    const { imageResizer, photoLibrary } = session.device;
    const resize = createDeferred();
    const resizePhoto = imageResizer.resizePhoto.getMockImplementation();
    imageResizer.resizePhoto.mockImplementation((uri) =>
      resize.promise.then(() => resizePhoto(uri)),
    );
    photoLibrary.pickPhotos.mockReturnValueOnce([{ uri: 'file:///a.jpg' }]);
    await pressButton('Library');
    await screen.findByText('Adding 1 photo…');

    await pressButton('Publish');
    await act(async () => resize.resolve());

    expect(await screen.findByText('Published to your website')).toBeOnTheScreen();
  });

  test('counts the photos that must upload first', async () => {
    const { session } = await renderVehicleDetail({ tab: 'photos', fields: { photoCount: 0 } });
    const upload = createDeferred();
    session.api.on('POST /vehicles/:id/photos', () =>
      upload.promise.then(() => respondWithError(415, { code: 'unsupported_image' })),
    );
    session.device.photoLibrary.pickPhotos.mockReturnValueOnce([
      { uri: 'file:///a.jpg' },
      { uri: 'file:///b.jpg' },
    ]);
    await pressButton('Library');
    await screen.findByRole('button', { name: /^Photo 2/ });

    await pressButton('Publish');

    expect(await screen.findByText('2 photos left')).toBeOnTheScreen();
    await act(async () => upload.resolve());
  });

  test('lists every requirement that the server names', async () => {
    const { session } = await renderVehicleDetail({ photos: [buildPhoto()] });
    const fields = { listPrice: 'required', mileage: 'required', photos: 'required' };
    session.api.on('POST /vehicles/:id/publish', () =>
      respondWithError(422, { code: 'not_publishable', fields }),
    );

    await pressButton('Publish');

    expect(
      await screen.findByText('Add the mileage, a list price and a photo before publishing.'),
    ).toBeOnTheScreen();
  });

  test('is blocked with no connection', async () => {
    const { session } = await renderVehicleDetail();
    await disconnectSession(session);

    await pressButton('Publish');

    expect(await screen.findByText('Connect to publish')).toBeOnTheScreen();
  });
});

describe('a confirmed transition', () => {
  test.each([
    ['published', ['Unpublish', 'Unpublish'], 'draft'],
    ['published', ['More actions', 'Mark sold', 'Mark sold'], 'sold'],
    ['draft', ['More actions', 'Archive', 'Archive'], 'archived'],
    ['sold', ['Archive', 'Archive'], 'archived'],
    ['archived', ['Restore', 'Restore'], 'draft'],
  ])('from %s through %j sets the status %s', async (status, buttonNames, expected) => {
    const { session } = await renderVehicleDetail({ fields: { status } });

    for (const buttonName of buttonNames) await pressButton(buttonName);

    await waitFor(() => expect(session.inventory.getVehicle('vehicle-1').status).toBe(expected));
  });

  test('changes nothing when it is canceled', async () => {
    const { session } = await renderVehicleDetail({ fields: { status: 'published' } });

    await pressButton('Unpublish');
    await pressButton('Cancel');

    expect(session.inventory.getVehicle('vehicle-1').status).toBe('published');
  });
});
