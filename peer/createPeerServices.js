import { createPeerLink } from './link/createPeerLink.js';
import { createRadio } from './radio/createRadio.js';
import { createNearbyShare } from './share/createNearbyShare.js';

/** Creating these objects does not touch Bluetooth, so it shows no permission prompt. */
export function createPeerServices({ bluetooth, crypto, logger, secureStorage }) {
  const radio = createRadio({ bluetooth, logger });
  return {
    radio,
    peerLink: createPeerLink({ radio, crypto, logger, secureStorage }),
    nearbyShare: createNearbyShare({ radio, crypto, logger }),
  };
}
