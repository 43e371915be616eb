/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @typedef {object} ImportOptions
 * @property {Record<string, string | null>} columnMapping The header chosen for each field.
 * @property {boolean} pricesIncludeDocFee
 * @property {boolean} checkDigitOverride
 */

const FILE_TIMEOUT_MS = 5 * 60_000;

async function postImportFile(client, locationId, file, options, dryRun) {
  const form = new FormData();
  form.append('columnMapping', JSON.stringify(options.columnMapping));
  form.append('pricesIncludeDocFee', String(options.pricesIncludeDocFee));
  form.append('checkDigitOverride', String(options.checkDigitOverride));
  // React Native percent-encodes the filename of a file part.
  form.append('fileName', file.name);
  form.append('file', file.uploadPart);
  const response = await client.post(`/locations/${locationId}/imports`, form, {
    params: { dryRun },
    timeout: FILE_TIMEOUT_MS,
  });
  return response.data;
}

/**
 * @param {ImportOptions} options
 * @returns {Promise<Schemas['ImportPreview']>}
 */
export function previewImport(client, locationId, file, options) {
  return postImportFile(client, locationId, file, options, true);
}

/**
 * @param {ImportOptions} options
 * @returns {Promise<Schemas['StartedImport']>}
 */
export function startImport(client, locationId, file, options) {
  return postImportFile(client, locationId, file, options, false);
}

/** @returns {Promise<Schemas['ImportProgress']>} */
export async function getImport(client, importId) {
  const response = await client.get(`/imports/${importId}`);
  return response.data;
}

/** @returns {Promise<Schemas['ImportProgress'][]>} */
export async function listImports(client, locationId) {
  const response = await client.get(`/locations/${locationId}/imports`);
  return response.data.items;
}

/** @returns {Promise<string>} CSV text. */
export async function exportVehicles(client, locationId) {
  const response = await client.get(`/locations/${locationId}/export`, {
    timeout: FILE_TIMEOUT_MS,
  });
  // Decoding the response can drop the byte order mark, without which Excel garbles accents.
  return response.data.replace(/^\uFEFF?/, '\uFEFF');
}
