import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { disk, resetDisk } from '../../test/fakeExpoFileSystem';
import { isAppBusy } from '../stores/busyStore';
import { sharing } from './sharing';

jest.mock('expo-file-system', () => require('../../test/fakeExpoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(resetDisk);

test('shareText opens the share sheet with a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('$386.66 a month');

  expect(Share.share).toHaveBeenCalledWith({ message: '$386.66 a month' });
});

test('shareFile shares the text from the cache directory', async () => {
  await sharing.shareFile({ name: 'stock.csv', mimeType: 'text/csv', text: 'VIN' });

  expect(disk.contentsByUri.get('file:///cache/stock.csv')).toBe('VIN');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/stock.csv', { mimeType: 'text/csv' });
});

test('shareFile replaces characters that have a meaning in a URI', async () => {
  await sharing.shareFile({ name: 'Ford/Lincoln #2.csv', mimeType: 'text/csv', text: '' });

  expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/Ford-Lincoln-2.csv');
});

test('an open share sheet defers app updates', async () => {
  const share = sharing.shareFile({ name: 'stock.csv', mimeType: 'text/csv', text: '' });

  expect(isAppBusy()).toBe(true);
  await share;
});
