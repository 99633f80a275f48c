import { createFrameAssembler, splitIntoFrames } from './framing.js';
import { ATT_RESULT } from './gatt.js';

/**
 * Shares one connection per address between its users, because on Android a second
 * connection attempt drops the first.
 */
export function createConnectionPool(bluetooth) {
  const entries = new Map();
  const pendingDisconnects = new Map();

  function dropEntry(entry) {
    if (entries.get(entry.address) === entry) entries.delete(entry.address);
    const leases = [...entry.leases];
    entry.leases.clear();
    leases.forEach(({ onDisconnected }) => onDisconnected?.());
  }

  async function openConnection(entry) {
    await pendingDisconnects.get(entry.address);
    try {
      return await bluetooth.connect(entry.address, () => dropEntry(entry));
    } catch (error) {
      dropEntry(entry);
      throw error;
    }
  }

  function getEntry(address) {
    if (!entries.has(address)) {
      const entry = { address, leases: new Set() };
      entry.connectionPromise = openConnection(entry);
      entries.set(address, entry);
    }
    return entries.get(address);
  }

  async function connect(address, onDisconnected) {
    const entry = getEntry(address);
    const lease = { onDisconnected };
    entry.leases.add(lease);
    const connection = await entry.connectionPromise;
    const unsubscribers = [];

    return {
      read: (characteristic) => connection.read(characteristic),

      /** Writes `payload` frame by frame. Resolves to the ATT result; rejects on link loss. */
      async writePayload(characteristic, payload, onFrameSent) {
        for (const frame of splitIntoFrames(payload, connection.chunkSize)) {
          if (!entry.leases.has(lease)) throw new Error(`Connection to ${address} is closed`);
          const result = await connection.write(characteristic, frame);
          if (result !== ATT_RESULT.accepted) return result;
          onFrameSent?.();
        }
        return ATT_RESULT.accepted;
      },

      subscribe(characteristic, { onFrame, onPayload }) {
        const assembler = createFrameAssembler();
        const unsubscribe = connection.subscribe(characteristic, (frame) => {
          onFrame();
          const { payload } = assembler.addFrame(frame);
          if (payload && entry.leases.has(lease)) onPayload(payload);
        });
        unsubscribers.push(unsubscribe);
      },

      /** Disconnects when no other user holds the connection. */
      release() {
        unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
        if (!entry.leases.delete(lease) || entry.leases.size > 0) return;
        dropEntry(entry);
        pendingDisconnects.set(
          address,
          connection.disconnect().then(() => pendingDisconnects.delete(address)),
        );
      },
    };
  }

  return { connect, dropConnections: () => [...entries.values()].forEach(dropEntry) };
}
