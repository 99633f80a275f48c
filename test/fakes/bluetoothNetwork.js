/**
 * Carries packets between fake Bluetooth devices. A request takes `chunkDelayMs`, including its
 * response. Packets are lost silently while `isInRange` is false.
 */
export function createFakeBluetoothNetwork({ chunkSize = 20, chunkDelayMs = 30 } = {}) {
  const listeners = new Map();

  function deliverPacket(sentPacket) {
    const packet = network.isInRange && network.transformPacket(sentPacket);
    if (!packet) return;
    for (const [address, listener] of listeners) {
      const isRecipient = packet.to ? address === packet.to : address !== packet.from;
      if (isRecipient) listener(packet);
    }
  }

  const network = {
    chunkSize,
    chunkDelayMs,
    isInRange: true,

    /** Every write and notification sent: `{ type, from, to, uuid, value }`. */
    dataPackets: [],

    /** A test replaces this to alter a packet, or to drop it by returning null. */
    transformPacket: (packet) => packet,

    addPacketListener: (address, listener) => listeners.set(address, listener),

    sendPacket(packet) {
      if (packet.type === 'write' || packet.type === 'notify') network.dataPackets.push(packet);
      if (packet.type === 'response') deliverPacket(packet);
      else setTimeout(() => deliverPacket(packet), network.chunkDelayMs);
    },
  };
  return network;
}
