import { createFakeBluetooth } from '../../test/fakes/bluetooth.js';

const CHUNK_SIZE = 182;

/** Connects the tabs of one browser profile. Open each as `/?device=NAME`. */
export function createBrowserBluetooth(deviceName) {
  const channel = new BroadcastChannel('bluetooth');
  const network = {
    chunkSize: CHUNK_SIZE,
    sendPacket: (packet) => channel.postMessage(packet),
    addPacketListener(address, listener) {
      channel.onmessage = ({ data: packet }) => {
        if (!packet.to || packet.to === address) listener(packet);
      };
    },
  };
  return createFakeBluetooth({ network, address: deviceName });
}
