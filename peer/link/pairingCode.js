import { Buffer } from 'buffer';
import { findVersionFailure, PROTOCOL_VERSION } from './messages.js';

export const PAIRING_CODE_PREFIX = 'crosscheck-pair';
export const TOKEN_BYTES = 16;

const PUBLIC_KEY_BYTES = 32;
const FOREIGN_CODE_RESULT = { failure: { code: 'foreignCode' } };

export const formatPairingCode = ({ publicKey, token }) =>
  [
    PAIRING_CODE_PREFIX,
    PROTOCOL_VERSION,
    publicKey.toString('base64'),
    token.toString('base64'),
  ].join(':');

/** Returns `{ publicKey, token }`, or `{ failure }`: "foreignCode", "olderPeer" or "newerPeer". */
export function parsePairingCode(text) {
  const [prefix, versionText, ...fields] = text.trim().split(':');
  if (prefix !== PAIRING_CODE_PREFIX || !/^\d+$/.test(versionText)) return FOREIGN_CODE_RESULT;
  const failure = findVersionFailure(Number(versionText));
  if (failure) return { failure };

  const [publicKey, token] = fields.map((field) => Buffer.from(field, 'base64'));
  const isComplete = publicKey?.length === PUBLIC_KEY_BYTES && token?.length === TOKEN_BYTES;
  return isComplete ? { publicKey, token } : FOREIGN_CODE_RESULT;
}
