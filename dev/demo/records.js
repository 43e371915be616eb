// Creates records as an operator and a phone do: through `lotside` commands and the API.
const { TOTP } = require('otpauth');

const { renderVehicleJpeg } = require('../pictures/renderVehicleJpeg');
const { ANGLES } = require('../pictures/drawVehicle');
const { createApiClient } = require('../stack/apiClient');
const { runServerCommand } = require('../stack/server');

const ACTIONS_BY_STATUS = {
  draft: [],
  published: ['publish'],
  sold: ['publish', 'sell'],
  archived: ['archive'],
};

async function createLocation(settings, { name, city, timezone }) {
  const flags = [`--name=${name}`, `--city=${city}`, `--timezone=${timezone}`];
  const id = await runServerCommand(settings, ['location', 'create', ...flags]);
  return { id, name, city, timezone };
}

/** Creates a user with `memberships`, a list of `{location, role}`. */
async function createUser(settings, { email, displayName, password, memberships }) {
  const flags = [`--email=${email}`, `--display-name=${displayName}`, '--password-stdin'];
  const id = await runServerCommand(settings, ['user', 'create', ...flags], password);
  for (const { location, role } of memberships) {
    const membershipFlags = [`--email=${email}`, `--location-id=${location.id}`, `--role=${role}`];
    await runServerCommand(settings, ['membership', 'add', ...membershipFlags]);
  }
  return { id, email, displayName, password };
}

/** Resolves to `{token, api}`, where `api` sends requests as that user. */
async function createSession(settings, { email, password }) {
  const apiUrl = `http://127.0.0.1:${settings.SERVER_PORT}`;
  const { token } = await createApiClient(apiUrl).post('/auth/login', { email, password });
  return { token, api: createApiClient(apiUrl, token) };
}

/** Resolves to `{secret, recoveryCodes}`. Enrollment consumes the current 30-second code. */
async function enrollMfa(api) {
  const { secret } = await api.post('/me/mfa/enrollment');
  const { recoveryCodes } = await api.post('/me/mfa', { code: new TOTP({ secret }).generate() });
  return { secret, recoveryCodes };
}

/** Returns the next period's code, which the server accepts even just after enrollment. */
function generateMfaCode(secret) {
  return new TOTP({ secret }).generate({ timestamp: Date.now() + TOTP.defaults.period * 1000 });
}

async function uploadPhoto(api, vehicle, angle) {
  const { body, extColor: color, mileage } = vehicle;
  const jpeg = await renderVehicleJpeg({ body, color, mileage, angle });
  const form = new FormData();
  form.append('file', new Blob([jpeg], { type: 'image/jpeg' }), `${angle}.jpg`);
  return api.post(`/vehicles/${vehicle.id}/photos`, form);
}

/** Resolves to the vehicle, with its `photos`. */
async function createVehicle(api, { status = 'draft', photoCount = 0, ...fields }) {
  const vehicle = await api.post('/vehicles', fields);
  const photos = [];
  for (let index = 0; index < photoCount; index += 1) {
    photos.push(await uploadPhoto(api, vehicle, ANGLES[index % ANGLES.length]));
  }
  for (const action of ACTIONS_BY_STATUS[status]) {
    await api.post(`/vehicles/${vehicle.id}/${action}`);
  }
  return { ...(await api.get(`/vehicles/${vehicle.id}`)), photos };
}

module.exports = {
  createLocation,
  createSession,
  createUser,
  createVehicle,
  enrollMfa,
  generateMfaCode,
};
