// Both sides mix an ephemeral X25519 exchange with a `secret` that they already share: the QR
// code's token while pairing, and the stored secret afterwards. A side is authenticated by its
// first message that decrypts.
import { Buffer } from 'buffer';
import { number, object, string } from 'yup';
import { decodeJson, encodeJson } from '../radio/framing.js';

// Every protocol version shares this handshake, so that two devices can tell that they differ.
const HANDSHAKE_VERSION = 1;

const KEY_BYTES = 32;
const PROOF_BYTES = 12;
const VERIFICATION_DIGIT_COUNT = 6;

const replySchema = object({
  v: number().required().oneOf([HANDSHAKE_VERSION]),
  publicKey: string()
    .required()
    .matches(/^[A-Za-z0-9+/]{43}=$/),
}).required();

const helloSchema = replySchema.shape({
  proof: string()
    .required()
    .matches(/^[A-Za-z0-9+/]{16}$/),
});

const formatLabel = (purpose) => `crosscheck/${HANDSHAKE_VERSION}/${purpose}`;

// The proof lets a peripheral refuse other crews' devices, with no device id in clear text.
const computeProof = (crypto, secret, publicKey) =>
  crypto.deriveKey(secret, publicKey, formatLabel('hello'), PROOF_BYTES);

export const encodeHello = (crypto, secret, publicKey) =>
  encodeJson({
    v: HANDSHAKE_VERSION,
    publicKey: publicKey.toString('base64'),
    proof: computeProof(crypto, secret, publicKey).toString('base64'),
  });

/** Returns the central's public key, or null unless `payload` is a hello made with `secret`. */
export function decodeHello({ crypto, logger }, secret, payload) {
  const hello = decodeJson(payload, helloSchema, logger);
  if (!hello) return null;
  const publicKey = Buffer.from(hello.publicKey, 'base64');
  const expectedProof = computeProof(crypto, secret, publicKey);
  return crypto.areEqual(Buffer.from(hello.proof, 'base64'), expectedProof) ? publicKey : null;
}

export const encodeReply = (publicKey) =>
  encodeJson({ v: HANDSHAKE_VERSION, publicKey: publicKey.toString('base64') });

/** Returns the peripheral's public key, or null when `payload` is not a reply. */
export function decodeReply(payload, logger) {
  const reply = decodeJson(payload, replySchema, logger);
  return reply && Buffer.from(reply.publicKey, 'base64');
}

/** Returns the keys of one session, or null when `remotePublicKey` is not a usable key. */
export function deriveSessionKeys(crypto, { role, secret, keyPair, remotePublicKey }) {
  const sharedSecret = crypto.computeSharedSecret(keyPair.privateKey, remotePublicKey);
  if (!sharedSecret) return null;

  const isCentral = role === 'central';
  const keyMaterial = Buffer.concat([sharedSecret, secret]);
  const salt = Buffer.concat(
    isCentral ? [keyPair.publicKey, remotePublicKey] : [remotePublicKey, keyPair.publicKey],
  );
  const deriveKey = (purpose) =>
    crypto.deriveKey(keyMaterial, salt, formatLabel(purpose), KEY_BYTES);

  return {
    sendKey: deriveKey(isCentral ? 'uplink' : 'downlink'),
    receiveKey: deriveKey(isCentral ? 'downlink' : 'uplink'),
    pairingSecret: deriveKey('pairing'),
    verificationCode: String(deriveKey('verification').readUInt32BE(0))
      .padStart(VERIFICATION_DIGIT_COUNT, '0')
      .slice(-VERIFICATION_DIGIT_COUNT),
  };
}
