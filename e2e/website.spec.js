import { expect, test as base } from './support/fixtures';
import {
  clickButton,
  getVehicleRow,
  openDrawerDestination,
  openVehicleTab,
} from './support/navigation';
import { startWebhookReceiver } from './support/webhookReceiver';

const LOCATION_DETAILS = {
  name: 'Northgate Motors',
  city: 'Austin',
  timezone: 'America/Chicago',
  streetAddress: '100 Example Parkway',
  region: 'TX',
  postalCode: '78753',
  latitude: 30.38,
  longitude: -97.67,
  storeCode: 'NORTHGATE',
};

const test = base.extend({
  receiver: async ({}, use) => {
    const receiver = await startWebhookReceiver();
    await use(receiver);
    receiver.close();
  },

  /** Opens a vehicle's public page in the `page` fixture, as a shopper does. */
  openListingPage: ({ page, server }, use) =>
    use(async (vehicle) => {
      await page.goto(`${server.url}/listings/${vehicle.locationId}/${vehicle.id}`);
      return page;
    }),
});

function extractPhotoPaths(text) {
  return text.match(/\/media\/photos\/[\da-f-]+\.jpg/g);
}

// Each summary is `{price, photoPaths}`, or null for a vehicle that is not listed.

function summarizeListing(listing) {
  if (!listing) return null;
  return { price: listing.totalPrice, photoPaths: extractPhotoPaths(JSON.stringify(listing)) };
}

function summarizeText(text, pricePattern) {
  const price = text.match(pricePattern)?.[1];
  if (!price) return null;
  return { price: Number(price.replace(',', '')), photoPaths: extractPhotoPaths(text) };
}

async function summarizeChannels({ server, listingPage, receiver, vehicle }) {
  const publicPath = `/public/locations/${vehicle.locationId}`;
  const summarizeFeed = async (name) =>
    summarizeText(await server.api.get(`${publicPath}/feeds/${name}.csv`), /([\d.]+) USD/);
  return {
    page: summarizeText(
      await listingPage.getByRole('main').innerHTML(),
      /Total price.*?\$([\d,]+)/,
    ),
    json: summarizeListing((await server.api.get(`${publicPath}/vehicles`)).items[0]),
    google: await summarizeFeed('google'),
    meta: await summarizeFeed('meta'),
    webhook: summarizeListing(receiver.getEvent(vehicle.id)?.data.listing),
  };
}

function expectOnEveryChannel(sources, expected) {
  return expect
    .poll(() => summarizeChannels(sources))
    .toEqual({
      page: expected,
      json: expected,
      google: expected,
      meta: expected,
      webhook: expected,
    });
}

test('a price change, a photo reorder and a sale reach every channel', async ({
  admin,
  location,
  server,
  receiver,
  createVehicle,
  openApp,
  openListingPage,
}) => {
  await admin.api.put(`/locations/${location.id}`, LOCATION_DETAILS);
  const webhook = await admin.api.put(`/locations/${location.id}/webhook`, { url: receiver.url });
  receiver.setSecret(webhook.secret);
  const vehicle = await createVehicle({ status: 'published', photoCount: 3, listPrice: 25000 });
  const [first, second, third] = vehicle.photos.map((photo) => photo.url);
  const listingPage = await openListingPage(vehicle);
  const sources = { server, listingPage, receiver, vehicle };
  const { page } = await openApp();

  await test.step('price change', async () => {
    await openVehicleTab(page, vehicle, 'Pricing');
    await page.getByLabel('List price').fill('$23,900');
    await clickButton(page, 'Save');

    await expectOnEveryChannel(sources, { price: 23900, photoPaths: [first, second, third] });
  });

  await test.step('photo reorder', async () => {
    await page.getByRole('tab', { name: 'Photos' }).click();
    await clickButton(page, 'Photo 3');
    await clickButton(page, 'Make primary');
    await clickButton(page, 'Close');

    await expectOnEveryChannel(sources, { price: 23900, photoPaths: [third, first, second] });
  });

  await test.step('sale', async () => {
    await clickButton(page, 'More actions');
    await clickButton(page, 'Mark sold');
    await clickButton(page.getByRole('dialog', { name: /sold\?/ }), 'Mark sold');

    await expectOnEveryChannel(sources, null);
    await expect(listingPage.getByRole('heading')).toHaveText(
      'This vehicle is no longer available',
    );
    expect(receiver.getEvent(vehicle.id).type).toBe('listing.removed');
  });
});

test('an admin connects a webhook with the copied signing secret', async ({
  receiver,
  openApp,
}) => {
  const { page } = await openApp();
  await openDrawerDestination(page, 'Website');
  await page.getByLabel('Webhook address').fill(receiver.url);
  await clickButton(page, 'Save webhook');
  await clickButton(page, 'Copy Signing secret');
  await expect(page.getByText('Copied: Signing secret')).toBeVisible();
  receiver.setSecret(await page.evaluate(() => navigator.clipboard.readText()));

  await clickButton(page, 'Send test');

  await expect(page.getByText('Last delivery succeeded')).toBeVisible();
});

test('Overview names a missing color until a colleague adds it', async ({
  admin,
  location,
  createVehicle,
  openApp,
}) => {
  await admin.api.put(`/locations/${location.id}`, LOCATION_DETAILS);
  const vehicle = await createVehicle({ status: 'published' });
  const path = `/vehicles/${vehicle.id}`;
  await admin.api.patch(path, { patch: { extColor: null }, baseVersion: vehicle.version });
  const { page } = await openApp();
  await getVehicleRow(page, vehicle).click();
  await expect(page.getByText('Add in Specs: exterior color.')).toHaveCount(2);

  await admin.api.patch(path, { patch: { extColor: 'Blue' }, baseVersion: vehicle.version + 1 });

  await expect(page.getByText('Listed', { exact: true })).toHaveCount(3);
});

test('markup in a description stays text when the page refreshes', async ({
  admin,
  createVehicle,
  openListingPage,
}) => {
  const description = '</script><b>Bold</b> & <img src="x" alt="Injected">';
  const vehicle = await createVehicle({ status: 'published' });
  const listingPage = await openListingPage(vehicle);

  await admin.api.patch(`/vehicles/${vehicle.id}`, {
    patch: { description },
    baseVersion: vehicle.version,
  });

  await expect(listingPage.getByText(description, { exact: true })).toBeVisible();
});

test('the location page keeps typed text when a vehicle appears', async ({
  page,
  server,
  location,
  createVehicle,
}) => {
  await page.goto(`${server.url}/listings/${location.id}`);
  await page.getByRole('searchbox').fill('toyo');

  await createVehicle({ status: 'published' });

  await expect(page.getByRole('link', { name: '2021 Toyota RAV4 XLE' })).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('toyo');
});

test.describe('from another origin', () => {
  test.beforeEach(({ page, previewUrl }) => page.goto(previewUrl));

  test('a script revalidates the JSON with its ETag', async ({ page, server, location }) => {
    const status = await page.evaluate(async (url) => {
      const { headers } = await fetch(url);
      return (await fetch(url, { headers: { 'If-None-Match': headers.get('ETag') } })).status;
    }, `${server.url}/public/locations/${location.id}/vehicles`);

    expect(status).toBe(304);
  });

  test('an embedded location page refreshes', async ({ page, server, location, createVehicle }) => {
    await page.setContent(`<iframe src="${server.url}/listings/${location.id}"></iframe>`);

    await createVehicle({ status: 'published' });

    await expect(page.frameLocator('iframe').getByText('2021 Toyota RAV4 XLE')).toBeVisible();
  });
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a shopper searches, opens a vehicle and selects a photo', async ({
    page,
    server,
    location,
    createVehicle,
  }) => {
    await createVehicle({ status: 'published', model: 'Camry' });
    await createVehicle({ status: 'published', model: 'RAV4', photoCount: 2 });
    await page.goto(`${server.url}/listings/${location.id}`);

    await page.getByRole('searchbox').fill('rav4');
    await clickButton(page, 'Search');
    await page.waitForURL(/q=rav4/);
    await page.getByRole('link', { name: '2021 Toyota' }).click();
    await page.getByRole('link', { name: 'Show photo 2' }).click();

    await expect(page.getByAltText('2021 Toyota RAV4 XLE, photo 2')).toBeInViewport({ ratio: 0.9 });
  });
});
