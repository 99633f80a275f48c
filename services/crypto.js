import { Buffer } from 'buffer';

const CIPHER = 'aes-256-gcm';
export const AUTH_TAG_BYTES = 16;
// The DER encoding of an X25519 public key, up to its 32 key bytes (RFC 8410).
export const X25519_SPKI_PREFIX = Buffer.from('302a300506032b656e032100', 'hex');

/** `loadModule` returns the API of node:crypto. On a device that is react-native-quick-crypto. */
export function createCrypto(loadModule) {
  return {
    createUuid: () => loadModule().randomUUID(),

    createRandomBytes: (byteCount) => Buffer.from(loadModule().randomBytes(byteCount)),

    /** Returns the hexadecimal digest of a string or Uint8Array. */
    computeSha256: (content) => loadModule().createHash('sha256').update(content).digest('hex'),

    /** Compares two byte arrays of equal length in constant time. */
    areEqual: (first, second) => loadModule().timingSafeEqual(first, second),

    /** Returns an X25519 key pair: 32 bytes in `publicKey` and an opaque `privateKey`. */
    createKeyPair() {
      const { publicKey, privateKey } = loadModule().generateKeyPairSync('x25519');
      const spki = Buffer.from(publicKey.export({ type: 'spki', format: 'der' }));
      return { publicKey: Buffer.from(spki.subarray(X25519_SPKI_PREFIX.length)), privateKey };
    },

    /** Returns null for a low-order `publicKey`, whose shared secret would be all zeros. */
    computeSharedSecret(privateKey, publicKey) {
      const spki = Buffer.concat([X25519_SPKI_PREFIX, publicKey]);
      const keyObject = loadModule().createPublicKey({ key: spki, type: 'spki', format: 'der' });
      try {
        return Buffer.from(loadModule().diffieHellman({ privateKey, publicKey: keyObject }));
      } catch {
        return null;
      }
    },

    /** HKDF with SHA-256. */
    deriveKey: (keyMaterial, salt, label, byteCount) =>
      Buffer.from(loadModule().hkdfSync('sha256', keyMaterial, salt, label, byteCount)),

    /** Returns the AES-256-GCM ciphertext followed by its authentication tag. */
    encrypt(key, nonce, plaintext) {
      const cipher = loadModule().createCipheriv(CIPHER, key, nonce);
      return Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },

    /** Returns the plaintext, or null when `payload` fails authentication. */
    decrypt(key, nonce, payload) {
      if (payload.length < AUTH_TAG_BYTES) return null;
      const decipher = loadModule().createDecipheriv(CIPHER, key, nonce);
      const ciphertext = Buffer.from(payload.subarray(0, -AUTH_TAG_BYTES));
      decipher.setAuthTag(Buffer.from(payload.subarray(-AUTH_TAG_BYTES)));
      try {
        return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
      } catch {
        return null;
      }
    },
  };
}
