import nodeCrypto from 'node:crypto';
import { createCrypto } from '../../services/crypto.js';

/** The real adapter on node:crypto, so tests hash and encrypt as a device does. */
export const createNodeCrypto = () => createCrypto(() => nodeCrypto);
