import { screen, waitFor } from '@testing-library/react-native';

import { respondWithError } from '../../../test/fakeApi';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import ImportExportScreen from './ImportExportScreen';

const IMPORTS_PATH = '/locations/location-1/imports';
const FILE = { name: 'stock.csv', size: 512, uploadPart: 'VIN' };

function buildRow(rowNumber, overrides) {
  return {
    rowNumber,
    action: 'create',
    vehicle: { vin: '1HGCM82633A004352', make: 'Honda', model: 'Accord', listPrice: 4500 },
    changedFieldNames: [],
    newPhotoCount: 0,
    errors: [],
    ...overrides,
  };
}

const PREVIEW = {
  columns: [{ header: 'VIN', sampleValue: '', fieldName: 'vin', candidateFieldName: 'vin' }],
  notices: ['Kilometers were converted to miles.'],
  rows: [buildRow(2), buildRow(3, { action: 'update', changedFieldNames: ['listPrice'] })],
};

const STOPPED_IMPORT = {
  id: 'import-1',
  fileName: 'january.csv',
  status: 'failed',
  createdAt: '2027-01-08T18:00:00Z',
  rowCount: 120,
  processedRowCount: 50,
  createdCount: 50,
  updatedCount: 0,
  unchangedCount: 0,
  errorCount: 0,
  photoCount: 0,
  downloadedPhotoCount: 0,
  failedPhotoCount: 0,
  errors: [],
};

async function renderTransfer({ file = FILE } = {}) {
  const session = await createTestSession({ role: 'admin' });
  session.device.documentPicker.pickFile.mockResolvedValue(file);
  session.api.on(`GET ${IMPORTS_PATH}`, () => ({ items: [STOPPED_IMPORT] }));
  session.api.on('GET /imports/import-1', () => STOPPED_IMPORT);
  session.api.on(`POST ${IMPORTS_PATH}`, () => PREVIEW);
  await renderScreen(ImportExportScreen, { session });
  await screen.findByText('Recent imports');
  return session;
}

test('shows how the file was interpreted', async () => {
  await renderTransfer();

  await pressButton('Choose file');

  expect(await screen.findByText('Kilometers were converted to miles.')).toBeOnTheScreen();
});

test('refuses a file over 50 MB without uploading it', async () => {
  const session = await renderTransfer({ file: { ...FILE, size: 51 * 1024 * 1024 } });

  await pressButton('Choose file');

  expect(await screen.findByText('This file is too large. The limit is 50 MB.')).toBeOnTheScreen();
  expect(session.api.getRequests(`POST ${IMPORTS_PATH}`)).toEqual([]);
});

test('filters the rows by action', async () => {
  await renderTransfer();
  await pressButton('Choose file');

  await pressControl('radio', 'Changed');

  expect(screen.getByTestId('import-row')).toHaveTextContent(/Row 3/);
});

test('marks the changed values of an opened row', async () => {
  await renderTransfer();
  await pressButton('Choose file');

  await pressButton(/Row 3/);

  expect(await screen.findByText('List price (changed)')).toBeOnTheScreen();
});

test('keeps the review open when the import cannot start', async () => {
  const session = await renderTransfer();
  await pressButton('Choose file');
  await screen.findByText('Review import');
  session.api.on(`POST ${IMPORTS_PATH}`, () =>
    respondWithError(403, { code: 'forbidden', message: 'Only admins can import.' }),
  );

  await pressButton('Import 2 vehicles');

  expect(await screen.findByText('Only admins can import.')).toBeOnTheScreen();
  expect(screen.getByText('Review import')).toBeOnTheScreen();
});

test('says how to finish an import that stopped', async () => {
  await renderTransfer();

  await pressButton(/january\.csv/);

  expect(await screen.findByText(/Import the file again to finish/)).toBeOnTheScreen();
});

test('shares an export with the byte order mark that Excel needs', async () => {
  const session = await renderTransfer();
  session.api.on('GET /locations/location-1/export', () => 'VIN\n');

  await pressButton('Export CSV');

  await waitFor(() =>
    expect(session.device.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ mimeType: 'text/csv', text: '\uFEFFVIN\n' }),
    ),
  );
});
