import { createPeerLink } from './link/createPeerLink.js';
import { createRadio } from './radio/createRadio.js';
import { createNearbyShare } from './share/createNearbyShare.js';

/** Creating these objects does not touch Bluetooth, so it shows no permission prompt. */
export function createPeerServices({ bluetooth, crypto, secureStorage }) {
  const radio = createRadio(bluetooth);
  return {
    radio,
    peerLink: createPeerLink({ radio, crypto, secureStorage }),
    nearbyShare: createNearbyShare({ radio, crypto }),
  };
}
