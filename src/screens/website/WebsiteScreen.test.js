import { act, screen, waitFor } from '@testing-library/react-native';

import { buildVehicle } from '../../../test/builders';
import { respondWithError } from '../../../test/fakeApi';
import { enterText, pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import WebsiteScreen from './WebsiteScreen';

const WEBHOOK = { url: 'https://dealer.example.com/hook', secret: 'whsec_c2VjcmV0' };

/** `website` is the mutable body of GET /locations/:id/website. */
async function renderWebsite({ vehicles, ...overrides } = {}) {
  const website = {
    listingPageUrl: 'https://lotside.example.com/listings/1',
    listingsJsonUrl: 'https://lotside.example.com/vehicles',
    googleFeedUrl: 'https://lotside.example.com/google.csv',
    metaFeedUrl: 'https://lotside.example.com/meta.csv',
    googleMissingFields: [],
    metaMissingFields: [],
    ...overrides,
  };
  const session = await createTestSession({ vehicles });
  session.api.on('GET /locations/location-1/website', () => website);
  await renderScreen(WebsiteScreen, { session });
  await screen.findByText('Addresses');
  return { ...session, website };
}

async function saveAddress(url) {
  await enterText('Webhook address', url);
  await pressButton('Save webhook');
}

test('counts only published vehicles as online', async () => {
  await renderWebsite({
    vehicles: [
      buildVehicle({ id: 'a', status: 'published' }),
      buildVehicle({ id: 'b', status: 'draft' }),
    ],
  });

  expect(screen.getByText('1 vehicle online')).toBeOnTheScreen();
});

test.each([
  ['Listing page', 'https://lotside.example.com/listings/1'],
  ['JSON for your website', 'https://lotside.example.com/vehicles'],
  ['Google Vehicle Ads feed', 'https://lotside.example.com/google.csv'],
  ['Meta inventory feed', 'https://lotside.example.com/meta.csv'],
  ['Signing secret', 'whsec_c2VjcmV0'],
])('copies the value of "%s"', async (title, expected) => {
  const { device } = await renderWebsite({ webhook: WEBHOOK });

  await pressButton(`Copy ${title}`);

  expect(device.clipboard.copyText).toHaveBeenCalledWith(expected);
});

test('names the store details that keep a feed empty', async () => {
  await renderWebsite({ metaMissingFields: ['postalCode', 'region'] });

  expect(
    screen.getByText('Empty until you add in Store details: ZIP code, state.'),
  ).toBeOnTheScreen();
});

test('offers a test after the webhook is saved', async () => {
  const { api, website } = await renderWebsite();
  api.on('PUT /locations/location-1/webhook', ({ body }) => {
    website.webhook = { ...WEBHOOK, url: body.url };
    return website.webhook;
  });

  await saveAddress('https://dealer.example.com/new');

  expect(
    await screen.findByRole('button', { name: 'Send test', disabled: false }),
  ).toBeOnTheScreen();
  expect(website.webhook.url).toBe('https://dealer.example.com/new');
});

test('keeps a refused address and shows the reason', async () => {
  const { api } = await renderWebsite();
  api.on('PUT /locations/location-1/webhook', () =>
    respondWithError(422, {
      code: 'prohibited_url',
      message: 'Use a public address.',
      fields: { url: 'invalid' },
    }),
  );

  await saveAddress('http://10.0.0.1/');

  expect(await screen.findByText('Use a public address.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Webhook address')).toHaveDisplayValue('http://10.0.0.1/');
});

test('disables the test while the address is unsaved', async () => {
  await renderWebsite({ webhook: WEBHOOK });

  await enterText('Webhook address', 'https://example.com');

  expect(screen.getByRole('button', { name: 'Send test' })).toBeDisabled();
});

test('shows why a test failed', async () => {
  const { api, website } = await renderWebsite({ webhook: WEBHOOK });
  const lastDelivery = {
    eventType: 'webhook.test',
    attemptedAt: '2027-03-01T18:00:00Z',
    succeeded: false,
    statusCode: 401,
    error: 'The website answered with error 401.',
  };
  api.on('POST /locations/location-1/webhook/test', () => {
    website.webhook = { ...WEBHOOK, lastDelivery };
    return lastDelivery;
  });

  await pressButton('Send test');

  expect(
    await screen.findByText(/^Test · .* The website answered with error 401\./),
  ).toBeOnTheScreen();
});

test('removes the webhook after confirmation', async () => {
  const { api, website } = await renderWebsite({ webhook: WEBHOOK });
  api.on('DELETE /locations/location-1/webhook', () => {
    delete website.webhook;
  });

  await pressButton('Remove');
  await screen.findByText('Remove the webhook?');
  await pressButton('Remove');

  await waitFor(() => expect(screen.getByLabelText('Webhook address')).toHaveDisplayValue(''));
});

test('keeps a typed address when another admin saves a different one', async () => {
  const { services, website } = await renderWebsite();
  await enterText('Webhook address', 'https://example.com/typed');

  website.webhook = WEBHOOK;
  await act(() => services.queryClient.refetchQueries());

  await screen.findByText('Signing secret');
  expect(screen.getByLabelText('Webhook address')).toHaveDisplayValue('https://example.com/typed');
  expect(screen.getByRole('button', { name: 'Save webhook' })).toBeEnabled();
});

test('Cancel restores the saved address', async () => {
  await renderWebsite({ webhook: WEBHOOK });
  await enterText('Webhook address', 'https://example.com/typed');

  await pressButton('Cancel');

  expect(screen.getByLabelText('Webhook address')).toHaveDisplayValue(
    'https://dealer.example.com/hook',
  );
});
