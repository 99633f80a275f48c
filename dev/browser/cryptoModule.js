import { Buffer } from 'buffer';
import { sha256 } from '@noble/hashes/sha2';

/** The part of the node:crypto API that services/crypto.js calls. */
export const browserCryptoModule = {
  randomUUID: () => window.crypto.randomUUID(),
  createHash: () => ({
    update: (content) => ({
      digest: (encoding) => Buffer.from(sha256(content)).toString(encoding),
    }),
  }),
};
