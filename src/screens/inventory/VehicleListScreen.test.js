import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildVehicle } from '../../../test/builders';
import { respondWithError } from '../../../test/fakeApi';
import {
  disconnectSession,
  emitLiveEdit,
  enterText,
  pressButton,
  pressControl,
  resizeWindow,
} from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import PhotoCountBadge from '../../components/PhotoCountBadge';
import VehicleListScreen from './VehicleListScreen';

// Each row renders one badge, so its call count is the number of row renders.
jest.mock('../../components/PhotoCountBadge', () => jest.fn(() => null));

const SEARCH_LABEL = 'Stock number, VIN, make or model';
const accord = buildVehicle({ id: 'accord', dealerCost: 21500 });
const truck = buildVehicle({
  id: 'truck',
  vin: '1FTEW1E50KFA00001',
  stockNumber: 'U1002',
  stockDate: '2027-01-02',
  status: 'published',
  year: 2019,
  make: 'Ford',
  model: 'F-150',
  trim: null,
  listPrice: 33900,
});

async function renderList({ vehicles = [accord, truck], params } = {}) {
  const session = await createTestSession({ vehicles });
  return { session, ...(await renderScreen(VehicleListScreen, { session, params })) };
}

function getRowTitles() {
  return screen
    .queryAllByTestId('vehicle-row')
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

beforeEach(() => resizeWindow(390, 844));

test('shows the empty state for a location with no vehicles', async () => {
  await renderList({ vehicles: [] });

  expect(screen.getByText('No vehicles yet — scan a VIN to add one.')).toBeOnTheScreen();
});

test('does not show dealer cost to an admin', async () => {
  await renderList({ vehicles: [accord] });

  expect(screen.getByTestId('vehicle-row')).not.toHaveTextContent(/21,500/);
});

test('shows the list price beside an active special', async () => {
  await renderList({ vehicles: [buildVehicle({ listPrice: 25000, specialPrice: 24000 })] });

  expect(screen.getByTestId('vehicle-row')).toHaveTextContent(/\$24,000\$25,000/);
});

test('searches stock with no connection', async () => {
  const { session } = await renderList();
  await disconnectSession(session);

  await enterText(SEARCH_LABEL, 'f150');

  expect(getRowTitles()).toEqual(['2019 Ford F-150']);
});

test('filters by the selected status', async () => {
  await renderList();

  await pressControl('radio', 'Draft');

  expect(getRowTitles()).toEqual(['2003 Honda Accord EX']);
});

test('opens a vehicle on its own screen on a phone', async () => {
  const { getCurrentRoute } = await renderList();

  await pressButton(/Ford F-150/);

  expect(getCurrentRoute()).toEqual({ name: 'VehicleDetail', params: { vehicleId: 'truck' } });
});

test('loads missed changes on pull to refresh', async () => {
  const { session } = await renderList();
  session.inventory.editVehicle('truck', { listPrice: 31000 });

  await fireEventAsync(screen.getByTestId('vehicle-list'), 'refresh');

  expect(await screen.findByText('$31,000')).toBeOnTheScreen();
});

describe('with 2,000 vehicles', () => {
  const vehicles = Array.from({ length: 2000 }, (_, index) => buildVehicle({ id: `id-${index}` }));

  test('mounts a bounded number of rows', async () => {
    await renderList({ vehicles });

    expect(screen.getAllByTestId('vehicle-row').length).toBeLessThan(40);
  });

  test('renders one row for one live event', async () => {
    const { session } = await renderList({ vehicles: [...vehicles, truck] });
    const countRowUpdates = () =>
      PhotoCountBadge.mock.calls.length - screen.getAllByTestId('vehicle-row').length;
    const initialCount = countRowUpdates();

    await emitLiveEdit(session, 'truck', { listPrice: 31000 });
    await screen.findByText('$31,000');

    expect(countRowUpdates() - initialCount).toBe(1);
  });
});

describe('Sold', () => {
  const soldTruck = { ...truck, status: 'sold' };

  test('is offered when a search of the stock finds nothing', async () => {
    await renderList({ vehicles: [accord, soldTruck] });
    await enterText(SEARCH_LABEL, 'ford');

    await pressButton('Search sold vehicles');

    await waitFor(() => expect(getRowTitles()).toEqual(['2019 Ford F-150']));
  });

  test('sends the selected sort to the server', async () => {
    const { session } = await renderList({ vehicles: [soldTruck] });
    await pressControl('radio', 'Sold');

    await pressButton('Sort: Newest first');
    await pressControl('radio', 'Lowest price');

    await waitFor(() =>
      expect(session.api.requests.at(-1).params).toMatchObject({ status: 'sold', sort: 'price' }),
    );
  });

  test('loads the next page at the end of the list', async () => {
    const { session } = await renderList({ vehicles: [] });
    session.api.on('GET /locations/:id/vehicles', ({ params }) =>
      params.cursor
        ? { items: [{ ...accord, status: 'sold' }], nextCursor: null }
        : { items: [soldTruck], nextCursor: 'page-2' },
    );
    await pressControl('radio', 'Sold');
    await screen.findByText('2019 Ford F-150');

    await fireEventAsync(screen.getByTestId('vehicle-list'), 'endReached');

    expect(await screen.findByText('2003 Honda Accord EX')).toBeOnTheScreen();
  });

  test('says that it needs a connection', async () => {
    const { session } = await renderList();
    await disconnectSession(session);

    await pressControl('radio', 'Sold');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});

describe('a dashboard filter', () => {
  const params = { filter: 'readyToPublish' };

  test('shows only the matching vehicles', async () => {
    await renderList({ params });

    expect(getRowTitles()).toEqual(['2003 Honda Accord EX']);
  });

  test('can be cleared', async () => {
    await renderList({ params });

    await pressButton('Clear filter: Ready to publish');

    expect(getRowTitles()).toEqual(['2019 Ford F-150', '2003 Honda Accord EX']);
  });

  test("Publish all continues after a refusal and reports each vehicle's result", async () => {
    const vehicles = [accord, { ...truck, status: 'draft' }];
    const { session } = await renderList({ vehicles, params });
    session.api.on('POST /vehicles/truck/publish', () =>
      respondWithError(422, { code: 'not_publishable', fields: { photos: 'required' } }),
    );

    await pressButton('Publish all');
    await pressButton('Publish');

    expect(await screen.findByText('Stock U1001 · Published')).toBeOnTheScreen();
    expect(screen.getByText('Stock U1002 · Add a photo before publishing.')).toBeOnTheScreen();
  });
});

describe('on a tablet', () => {
  async function editAccordMileage() {
    await renderList();
    await pressButton(/Honda Accord/);
    await pressControl('tab', 'Specs');
    await enterText('Mileage', '40000');
  }

  test('rotating to a narrow window keeps the unsaved edits', async () => {
    await resizeWindow(1133, 744);
    await editAccordMileage();

    await resizeWindow(744, 1133);

    expect(screen.getByLabelText('Mileage')).toHaveDisplayValue('40000');
  });

  test('rotating to a wide window shows the list beside the open vehicle', async () => {
    await resizeWindow(744, 1133);
    await editAccordMileage();

    await resizeWindow(1133, 744);

    expect(getRowTitles()).toHaveLength(2);
    expect(screen.getByLabelText('Mileage')).toHaveDisplayValue('40000');
  });

  test('opening another vehicle asks before discarding edits', async () => {
    await resizeWindow(1133, 744);
    await editAccordMileage();

    await pressButton(/Ford F-150/);
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Mileage')).toHaveDisplayValue('40000');
  });
});
