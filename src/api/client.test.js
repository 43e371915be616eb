import { createFakeApi, respondWithError } from '../../test/fakeApi';
import { createApiClient } from './client';

function createSubject({ token = 'token-1' } = {}) {
  const api = createFakeApi();
  const listeners = { onUnauthorized: jest.fn(), onReachabilityChange: jest.fn() };
  const client = createApiClient({
    apiUrl: 'https://lotside.example.com',
    adapter: api.httpAdapter,
    getToken: () => token,
    ...listeners,
  });
  return { api, client, ...listeners };
}

test('sends the token as a bearer header', async () => {
  const { api, client } = createSubject();
  api.on('GET /me', () => ({}));

  await client.get('/me');

  expect(api.requests[0].headers.Authorization).toBe('Bearer token-1');
});

test('gives every request a timeout', () => {
  expect(createSubject().client.defaults.timeout).toBe(15_000);
});

test("rejects with the server's status, code, message and fields", async () => {
  const { api, client } = createSubject();
  const body = { code: 'validation_failed', message: 'Check the VIN.', fields: { vin: 'invalid' } };
  api.on('POST /vehicles', () => respondWithError(422, body));

  await expect(client.post('/vehicles')).rejects.toMatchObject({ status: 422, ...body });
});

test('reports a request with no response as offline', async () => {
  const { api, client, onReachabilityChange } = createSubject();
  api.isOffline = true;

  await expect(client.get('/me')).rejects.toMatchObject({ status: 0, code: 'offline' });
  expect(onReachabilityChange).toHaveBeenCalledWith(false);
});

test('reports the token that received a 401', async () => {
  const { api, client, onUnauthorized } = createSubject();
  api.on('GET /me', () => respondWithError(401, { code: 'unauthorized' }));

  await expect(client.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).toHaveBeenCalledWith('token-1');
});

test('does not report the 401 of a failed sign-in', async () => {
  const { api, client, onUnauthorized } = createSubject({ token: null });
  api.on('POST /auth/login', () => respondWithError(401, { code: 'bad_credentials' }));

  await expect(client.post('/auth/login')).rejects.toMatchObject({ code: 'bad_credentials' });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test("reports a web filter's page with status 200 as offline", async () => {
  const { client } = createSubject();
  const adapter = async (config) => ({
    status: 200,
    headers: { 'Content-Type': 'text/html; charset=utf-8' },
    data: '<h1>Sign in to the guest network</h1>',
    config,
  });

  await expect(client.patch('/vehicles/1', {}, { adapter })).rejects.toMatchObject({
    code: 'offline',
  });
});
