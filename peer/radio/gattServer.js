import { Mutex } from 'async-mutex';
import { createFrameAssembler, splitIntoFrames } from './framing.js';
import { ATT_RESULT, GATT_SERVICES } from './gatt.js';

const IDLE_TIMEOUT_MS = 15_000;

/** The peripheral's side of the radio: reassembles written payloads and sends notifications. */
export function createGattServer(bluetooth) {
  const receivers = new Map();
  const centrals = new Map();

  // iOS reports no disconnection of a central that has not subscribed.
  function deleteIdleCentrals() {
    for (const [centralId, { lastWriteAt }] of centrals) {
      if (Date.now() - lastWriteAt > IDLE_TIMEOUT_MS) centrals.delete(centralId);
    }
  }

  function handleWrite({ centralId, characteristicUuid, offset, value, chunkSize }) {
    const receiver = receivers.get(characteristicUuid);
    if (!receiver) return ATT_RESULT.unexpectedFrame;
    if (offset !== 0) return ATT_RESULT.invalidOffset;

    deleteIdleCentrals();
    const central = centrals.get(centralId) ?? { assemblers: {}, notifyMutex: new Mutex() };
    centrals.set(centralId, Object.assign(central, { chunkSize, lastWriteAt: Date.now() }));
    central.assemblers[characteristicUuid] ??= createFrameAssembler();

    receiver.onFrame?.(centralId);
    const { result, payload, firstFrameAt } =
      central.assemblers[characteristicUuid].addFrame(value);
    return payload ? receiver.onPayload(payload, centralId, firstFrameAt) : result;
  }

  function dropCentral(centralId) {
    centrals.delete(centralId);
    [...receivers.values()].forEach((receiver) => receiver.onCentralDisconnected?.(centralId));
  }

  return {
    startServer: () =>
      bluetooth.startServer(GATT_SERVICES, {
        onWrite: handleWrite,
        onCentralDisconnected: dropCentral,
      }),

    receive(characteristic, receiver) {
      receivers.set(characteristic.uuid, receiver);
      return () => {
        if (receivers.get(characteristic.uuid) === receiver) receivers.delete(characteristic.uuid);
      };
    },

    async notify(centralId, characteristic, payload, onFrameSent) {
      const central = centrals.get(centralId);
      if (!central) throw new Error(`Central ${centralId} is not connected`);
      return central.notifyMutex.runExclusive(async () => {
        for (const frame of splitIntoFrames(payload, central.chunkSize)) {
          await bluetooth.notify(centralId, characteristic, frame);
          if (centrals.get(centralId) !== central) throw new Error(`Central ${centralId} has left`);
          onFrameSent?.();
        }
      });
    },

    dropCentrals: () => [...centrals.keys()].forEach(dropCentral),
  };
}
