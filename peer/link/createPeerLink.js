import { Buffer } from 'buffer';
import { startCentralRole } from './centralRole.js';
import { startPairing } from './pairing.js';
import { formatPairingCode, TOKEN_BYTES } from './pairingCode.js';
import { startPeripheralRole } from './peripheralRole.js';

const getSecretKey = (deviceId) => `peerSecret.${deviceId}`;

/** Pairs with a device and keeps a session with it. Every secret stays inside this object. */
export function createPeerLink({ secureStorage, ...roleServices }) {
  const { crypto, logger } = roleServices;
  let activeLink = null;
  let pairing = null;

  const saveSecret = (deviceId, secret) =>
    secureStorage.setItem(getSecretKey(deviceId), secret.toString('base64'));

  function replacePairing(options) {
    pairing?.cancel();
    pairing = startPairing({ ...options, logger, saveSecret });
  }

  function disconnect() {
    activeLink?.stopRole?.();
    activeLink = null;
  }

  return {
    disconnect,

    /**
     * Opens a session with a saved peer, and another after each loss, until `disconnect`.
     * Rejects when the peer's secret cannot be read.
     */
    async connect({ deviceId, role }, onOpened) {
      disconnect();
      const link = {};
      activeLink = link;
      const secretText = await secureStorage.getItem(getSecretKey(deviceId));
      if (activeLink !== link) return;
      if (!secretText) throw new Error(`No secret is stored for deviceId ${deviceId}`);

      const startRole = role === 'central' ? startCentralRole : startPeripheralRole;
      const secret = Buffer.from(secretText, 'base64');
      link.stopRole = startRole({ ...roleServices, secret, onOpened });
    },

    /** Starts pairing as the peripheral. Returns the text of the QR code. */
    hostPairing(profile, onProgress) {
      const pairingKeyPair = crypto.createKeyPair();
      const token = crypto.createRandomBytes(TOKEN_BYTES);
      const startRole = (onOpened) =>
        startPeripheralRole({ ...roleServices, secret: token, pairingKeyPair, onOpened });
      replacePairing({ role: 'peripheral', profile, startRole, onProgress });
      return formatPairingCode({ publicKey: pairingKeyPair.publicKey, token });
    },

    /** Starts pairing as the central, with the content of a scanned QR code. */
    joinPairing({ publicKey, token }, profile, onProgress) {
      const startRole = (onOpened) =>
        startCentralRole({
          ...roleServices,
          secret: token,
          expectedPublicKey: publicKey,
          onOpened,
        });
      replacePairing({ role: 'central', profile, startRole, onProgress });
    },

    confirmPairing: () => pairing?.confirm(),
    cancelPairing: () => pairing?.cancel(),
    deleteSecret: (deviceId) => secureStorage.removeItem(getSecretKey(deviceId)),
  };
}
