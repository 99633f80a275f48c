import { Buffer } from 'buffer';
import { gcm } from '@noble/ciphers/aes.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import { AUTH_TAG_BYTES, X25519_SPKI_PREFIX } from '../../services/crypto.js';

const NO_BYTES = new Uint8Array();

function generateKeyPairSync() {
  const privateKey = x25519.utils.randomSecretKey();
  const spki = Buffer.concat([X25519_SPKI_PREFIX, x25519.getPublicKey(privateKey)]);
  return { privateKey, publicKey: { export: () => spki } };
}

function createCipheriv(_algorithm, key, nonce) {
  let payload;
  return {
    update(plaintext) {
      payload = gcm(key, nonce).encrypt(plaintext);
      return payload.subarray(0, -AUTH_TAG_BYTES);
    },
    final: () => NO_BYTES,
    getAuthTag: () => payload.subarray(-AUTH_TAG_BYTES),
  };
}

function createDecipheriv(_algorithm, key, nonce) {
  let authTag;
  return {
    setAuthTag(tag) {
      authTag = tag;
    },
    update: (ciphertext) => gcm(key, nonce).decrypt(Buffer.concat([ciphertext, authTag])),
    final: () => NO_BYTES,
  };
}

/** The part of the node:crypto API that services/crypto.js calls. */
export const browserCryptoModule = {
  randomUUID: () => window.crypto.randomUUID(),
  randomBytes,
  timingSafeEqual: equalBytes,
  createHash: () => ({
    update: (content) => ({
      digest: (encoding) => Buffer.from(sha256(Buffer.from(content))).toString(encoding),
    }),
  }),
  hkdfSync: (_digest, keyMaterial, salt, label, byteCount) =>
    hkdf(sha256, keyMaterial, salt, Buffer.from(label), byteCount),
  generateKeyPairSync,
  createPublicKey: ({ key }) => key.subarray(X25519_SPKI_PREFIX.length),
  diffieHellman: ({ privateKey, publicKey }) => x25519.getSharedSecret(privateKey, publicKey),
  createCipheriv,
  createDecipheriv,
};
