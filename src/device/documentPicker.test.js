import { getDocumentAsync } from 'expo-document-picker';

import { isAppBusy } from '../stores/busyStore';
import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ASSET = { uri: 'file:///cache/1.csv', name: 'stock.csv', size: 512 };

beforeEach(() => getDocumentAsync.mockResolvedValue({ canceled: true, assets: null }));

test('returns the picked file with its multipart value', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ ...ASSET, mimeType: 'text/csv' }] });

  expect(await documentPicker.pickFile()).toEqual({
    name: 'stock.csv',
    size: 512,
    uploadPart: { uri: 'file:///cache/1.csv', name: 'stock.csv', type: 'text/csv' },
  });
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: true });
});

test('gives a file of unknown type a generic one', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [ASSET] });

  const { uploadPart } = await documentPicker.pickFile();

  expect(uploadPart.type).toBe('application/octet-stream');
});

test('returns null when the user cancels', async () => {
  expect(await documentPicker.pickFile()).toBeNull();
});

test('an open picker defers app updates', async () => {
  const selection = documentPicker.pickFile();

  expect(isAppBusy()).toBe(true);
  await selection;
});
