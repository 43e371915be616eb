import { createStore, get, set } from 'idb-keyval';

// RS256, because WebAuthn takes WebCrypto's RSA signatures as they are, unlike ECDSA's.
const KEY_ALGORITHM = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 2048,
  publicExponent: Uint8Array.of(1, 0, 1),
};
const FLAGS_USER_PRESENT_AND_VERIFIED = 0x05;
const FLAG_ATTESTED_CREDENTIAL = 0x40;
const CREDENTIAL_KEY = 'credential';

const credentials = createStore('lotside-preview-passkeys', 'credentials');

/**
 * A `device.passkeys` that holds one passkey in IndexedDB and shows no prompt. Its responses are
 * real WebAuthn ones, which the server verifies like any other.
 */
export const softwarePasskeys = {
  isSupported: () => true,

  async createCredential({ rp, user, challenge }) {
    const { publicKey, privateKey } = await crypto.subtle.generateKey(KEY_ALGORITHM, false, [
      'sign',
      'verify',
    ]);
    const id = crypto.getRandomValues(new Uint8Array(16));
    const authenticatorData = concatenateBytes(
      await createAuthenticatorData(
        rp.id,
        FLAGS_USER_PRESENT_AND_VERIFIED | FLAG_ATTESTED_CREDENTIAL,
      ),
      new Uint8Array(16), // AAGUID
      [0, id.length],
      id,
      await encodeCoseKey(publicKey),
    );
    await set(CREDENTIAL_KEY, { id, privateKey, userHandle: user.id }, credentials);
    return formatCredential(id, {
      clientDataJSON: encodeBase64Url(createClientData('webauthn.create', challenge)),
      attestationObject: encodeBase64Url(encodeAttestationObject(authenticatorData)),
    });
  },

  async getCredential({ rpId, challenge }) {
    const credential = await get(CREDENTIAL_KEY, credentials);
    if (!credential) {
      throw new Error('NoCredentials');
    }
    const clientData = createClientData('webauthn.get', challenge);
    const authenticatorData = await createAuthenticatorData(rpId, FLAGS_USER_PRESENT_AND_VERIFIED);
    const signedData = concatenateBytes(authenticatorData, await hashBytes(clientData));
    const signature = await crypto.subtle.sign(KEY_ALGORITHM, credential.privateKey, signedData);
    return formatCredential(credential.id, {
      clientDataJSON: encodeBase64Url(clientData),
      authenticatorData: encodeBase64Url(authenticatorData),
      signature: encodeBase64Url(new Uint8Array(signature)),
      userHandle: credential.userHandle,
    });
  },
};

function formatCredential(idBytes, response) {
  const id = encodeBase64Url(idBytes);
  return { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} };
}

function createClientData(type, challenge) {
  return encodeText(JSON.stringify({ type, challenge, origin: window.location.origin }));
}

async function createAuthenticatorData(relyingPartyId, flags) {
  const signatureCount = new Uint8Array(4);
  return concatenateBytes(await hashBytes(encodeText(relyingPartyId)), [flags], signatureCount);
}

async function encodeCoseKey(publicKey) {
  const { n: modulus } = await crypto.subtle.exportKey('jwk', publicKey);
  return concatenateBytes(
    [0xa4], // CBOR map of 4 entries
    [0x01, 0x03], // kty: RSA
    [0x03, 0x39, 0x01, 0x00], // alg: RS256
    [0x20, ...encodeCborBytes(Uint8Array.fromBase64(modulus, { alphabet: 'base64url' }))], // n
    [0x21, 0x43, ...KEY_ALGORITHM.publicExponent], // e
  );
}

function encodeAttestationObject(authenticatorData) {
  return concatenateBytes(
    [0xa3], // CBOR map of 3 entries
    [...encodeCborText('fmt'), ...encodeCborText('none')],
    [...encodeCborText('attStmt'), 0xa0],
    [...encodeCborText('authData'), ...encodeCborBytes(authenticatorData)],
  );
}

/** `text` has at most 23 bytes. */
const encodeCborText = (text) => [0x60 + text.length, ...encodeText(text)];

/** `bytes` has 256 to 65,535 bytes. */
const encodeCborBytes = (bytes) => [0x59, bytes.length >> 8, bytes.length & 0xff, ...bytes];

const encodeText = (text) => new TextEncoder().encode(text);

const encodeBase64Url = (bytes) => bytes.toBase64({ alphabet: 'base64url', omitPadding: true });

const hashBytes = async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));

const concatenateBytes = (...parts) => Uint8Array.from(parts.flatMap((part) => [...part]));
