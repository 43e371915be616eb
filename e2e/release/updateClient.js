import { createHash, verify, X509Certificate } from 'node:crypto';

const EMBEDDED_UPDATE_ID = '0b9f6a52-6d0c-4f4e-9a57-3a1f0c2d7e11';

/** Returns the headers of each request of expo-updates' FileDownloader, in Swift and in Kotlin. */
function buildHeaders({ platform, expoConfig, currentUpdateId = EMBEDDED_UPDATE_ID }) {
  return {
    'Expo-Platform': platform,
    'Expo-Protocol-Version': '1',
    'Expo-API-Version': '1',
    'Expo-Updates-Environment': 'BARE',
    'Expo-Runtime-Version': expoConfig.runtimeVersion,
    'Expo-Current-Update-ID': currentUpdateId,
    'Expo-Embedded-Update-ID': EMBEDDED_UPDATE_ID,
    ...expoConfig.updates.requestHeaders,
  };
}

/** `client` is `{platform, expoConfig, currentUpdateId}`, and runs its embedded code by default. */
export function fetchManifest(serverUrl, client) {
  const { pathname } = new URL(client.expoConfig.updates.url);
  return fetch(`${serverUrl}${pathname}`, {
    headers: {
      ...buildHeaders(client),
      Accept: 'multipart/mixed,application/expo+json,application/json',
      'Expo-JSON-Error': 'true',
      'expo-expect-signature': 'sig, keyid="main", alg="rsa-v1_5-sha256"',
    },
  });
}

/** Returns the headers and the one part of a manifest response. */
export async function requestUpdate(serverUrl, client) {
  const response = await fetchManifest(serverUrl, client);
  const text = await response.text();
  if (response.status !== 200) {
    throw new Error(`manifest request for ${client.platform} returned ${response.status}: ${text}`);
  }
  return { headers: response.headers, ...parseFirstPart(response.headers, text) };
}

function parseFirstPart(headers, text) {
  const [, boundary] = headers.get('Content-Type').match(/^multipart\/mixed; boundary="?([^"]+)/);
  const [, part] = `\r\n${text}`.split(`\r\n--${boundary}`);
  const [partHeaders, body] = part.split('\r\n\r\n');
  return {
    partName: partHeaders.match(/name="?(\w+)/)[1],
    signature: partHeaders.match(/sig="([^"]+)"/)[1],
    keyId: partHeaders.match(/keyid="([^"]+)"/)[1],
    body,
  };
}

export function hasValidSignature({ body, signature }, certificatePem) {
  const { publicKey } = new X509Certificate(certificatePem);
  return verify('sha256', Buffer.from(body), publicKey, Buffer.from(signature, 'base64'));
}

export async function downloadAndHash(url, client) {
  const response = await fetch(url, { headers: { ...buildHeaders(client), 'A-IM': 'bsdiff' } });
  const content = Buffer.from(await response.arrayBuffer());
  return createHash('sha256').update(content).digest('base64url');
}
