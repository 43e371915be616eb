import sharp from 'sharp';

import { expect, test } from './support/fixtures';
import { clickButton, getVehicleRow, openVehicleTab } from './support/navigation';

function getTile(page, index) {
  return page.getByRole('button', { name: new RegExp(`^Photo ${index + 1}(,|$)`) });
}

/** Holds the tile at `fromIndex` until it lifts, and drops it on the one at `toIndex`. */
async function dragTile(page, fromIndex, toIndex) {
  const [source, target] = [getTile(page, fromIndex), getTile(page, toIndex)];
  // The grid ignores a press until it has measured its cells and positioned them absolutely.
  const sourceCell = page.locator('[style*="position: absolute"]', { has: source, hasNot: target });
  await expect(sourceCell).toBeInViewport();
  await source.hover();
  const targetBox = await target.boundingBox();
  await page.mouse.down();
  await expect
    .poll(async () => (await source.boundingBox()).width)
    .toBeGreaterThan(targetBox.width * 1.09);
  await page.mouse.move(targetBox.x + targetBox.width / 2, targetBox.y + targetBox.height / 2, {
    steps: 20,
  });
  await expect.poll(() => target.boundingBox()).not.toEqual(targetBox);
  await page.mouse.up();
}

async function listPhotos(user, vehicle) {
  return (await user.api.get(`/vehicles/${vehicle.id}/photos`)).items;
}

async function createPngFile(width, height) {
  const image = sharp({ create: { width, height, channels: 3, background: 'blue' } });
  return {
    name: `${width}x${height}.png`,
    mimeType: 'image/png',
    buffer: await image.png().toBuffer(),
  };
}

test('acceptance 6: a photo dragged to the first slot becomes the thumbnail on two devices', async ({
  openApp,
  createUser,
  createVehicle,
}) => {
  const vehicle = await createVehicle({ photoCount: 3 });
  const { page } = await openApp();
  const { page: secondPage } = await openApp({ user: await createUser({ role: 'inventory' }) });
  const expectThumbnail = (devicePage, photo) =>
    expect(
      getVehicleRow(devicePage, vehicle).locator(`img[src$="${photo.thumbnailUrl}"]`),
    ).toBeVisible();
  await expectThumbnail(secondPage, vehicle.photos[0]);
  await openVehicleTab(page, vehicle, 'Photos');

  await dragTile(page, 2, 0);
  await clickButton(page, 'Back');

  await expectThumbnail(page, vehicle.photos[2]);
  await expectThumbnail(secondPage, vehicle.photos[2]);
});

for (const [direction, fromIndex, toIndex, expectedOrder] of [
  ['forward', 0, 2, [1, 2, 0, 3, 4, 5, 6]],
  ['backward', 5, 3, [0, 1, 2, 5, 3, 4, 6]],
  ['down across rows', 1, 6, [0, 2, 3, 4, 5, 6, 1]],
  ['up across rows', 6, 2, [0, 1, 6, 2, 3, 4, 5]],
]) {
  test(`saves the order after a drag ${direction}`, async ({ openApp, user, createVehicle }) => {
    const vehicle = await createVehicle({ photoCount: 7 });
    const { page } = await openApp();
    await openVehicleTab(page, vehicle, 'Photos');

    await dragTile(page, fromIndex, toIndex);

    await expect
      .poll(() => listPhotos(user, vehicle))
      .toMatchObject(
        expectedOrder.map((index, position) => ({ id: vehicle.photos[index].id, position })),
      );
  });
}

test('uploads library photos in the order selected, at a long edge of at most 2048 px', async ({
  openApp,
  user,
  createVehicle,
}) => {
  const vehicle = await createVehicle();
  const files = await Promise.all([
    createPngFile(4000, 3000),
    createPngFile(3000, 4000),
    createPngFile(800, 600),
  ]);
  const { page } = await openApp();
  await openVehicleTab(page, vehicle, 'Photos');

  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Library');
  await (await fileChooser).setFiles(files);

  await expect
    .poll(() => listPhotos(user, vehicle))
    .toMatchObject([
      { width: 2048, height: 1536 },
      { width: 1536, height: 2048 },
      { width: 800, height: 600 },
    ]);
});

test('uploads every photo of a burst that ends with closing the camera', async ({
  openApp,
  user,
  createVehicle,
}) => {
  const vehicle = await createVehicle();
  const { page } = await openApp();
  await openVehicleTab(page, vehicle, 'Photos');
  await clickButton(page, 'Take photos');

  await page.getByRole('button', { name: 'Shutter' }).click({ clickCount: 6 });
  await clickButton(page, 'Done');

  await expect.poll(() => listPhotos(user, vehicle)).toHaveLength(6);
});

test('the viewer makes the tapped photo primary and keeps showing it', async ({
  openApp,
  user,
  createVehicle,
}) => {
  const vehicle = await createVehicle({ photoCount: 3 });
  const { page } = await openApp();
  await openVehicleTab(page, vehicle, 'Photos');

  await getTile(page, 2).click();
  await clickButton(page, 'Make primary');

  await expect.poll(async () => (await listPhotos(user, vehicle))[0].id).toBe(vehicle.photos[2].id);
  await expect(page.getByText('Photo 1 of 3')).toBeVisible();
  await expect(page.locator(`img[src$="${vehicle.photos[2].url}"]`)).toBeInViewport({ ratio: 0.9 });
});
