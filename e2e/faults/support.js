import { expect } from '@playwright/test';
import sharp from 'sharp';

import { generateVin } from '../../dev/fakes/sampleBarcodes';
import { isInStock } from '../../src/utils/vehicleText';

/** A small JPEG, so that a run measures sync and not the server's image processing. */
export function renderSmallJpeg() {
  return sharp({ create: { width: 64, height: 48, channels: 3, background: 'gray' } })
    .jpeg()
    .toBuffer();
}

export function generateUniqueVins(count) {
  const vins = new Set();
  while (vins.size < count) {
    vins.add(generateVin());
  }
  return [...vins];
}

export function pollFrequently(getValue) {
  return expect.poll(getValue, { intervals: [10], timeout: 150_000 });
}

/** Resolves to the items of every page of `path`, which ends in a query string. */
export async function listAllItems(api, path) {
  const items = [];
  let cursor = '';
  do {
    const page = await api.get(`${path}&cursor=${encodeURIComponent(cursor)}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export function listServerStock(api, location) {
  return listAllItems(api, `/locations/${location.id}/vehicles?status=draft,published&limit=500`);
}

export async function listServerPhotoIds(api, vehicleId) {
  const { items } = await api.get(`/vehicles/${vehicleId}/photos`);
  return items.map((photo) => photo.id);
}

/** Asserts that `device` shows exactly `serverStock`, with nothing pending. */
export function expectDeviceToMatch(device, serverStock) {
  const indexById = (vehicles) => Object.fromEntries(vehicles.map((item) => [item.id, item]));
  const actual = device.getEngine().views.getViews().filter(isInStock);
  const expected = serverStock.map((vehicle) => ({ ...vehicle, syncState: null }));
  expect(indexById(actual)).toEqual(indexById(expected));
}
