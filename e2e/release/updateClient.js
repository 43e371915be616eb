import { createHash, verify, X509Certificate } from 'node:crypto';

/** Requests the manifest with the headers that expo-updates sends, and returns its one part. */
export async function requestUpdate(serverUrl, { platform, runtimeVersion }) {
  const response = await fetch(`${serverUrl}/updates/manifest`, {
    headers: {
      Accept: 'multipart/mixed,application/expo+json,application/json',
      'Expo-Platform': platform,
      'Expo-Protocol-Version': '1',
      'Expo-API-Version': '1',
      'Expo-Updates-Environment': 'BARE',
      'Expo-JSON-Error': 'true',
      'Expo-Runtime-Version': runtimeVersion,
      'expo-expect-signature': 'sig, keyid="main", alg="rsa-v1_5-sha256"',
    },
  });
  const text = await response.text();
  if (response.status !== 200) {
    throw new Error(`manifest request for ${platform} returned ${response.status}: ${text}`);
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

export async function downloadAndHash(url) {
  const response = await fetch(url);
  const content = Buffer.from(await response.arrayBuffer());
  return createHash('sha256').update(content).digest('base64url');
}
