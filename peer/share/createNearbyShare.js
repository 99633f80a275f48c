import { Buffer } from 'buffer';
import { mixed } from 'yup';
import { decodeJson, encodeJson } from '../radio/framing.js';
import { ATT_RESULT } from '../radio/gatt.js';
import { readInfo, startDiscovery } from './discovery.js';

const FAILURE_BY_ATT_RESULT = {
  [ATT_RESULT.unexpectedFrame]: 'notReceiving',
  [ATT_RESULT.refused]: 'refused',
  [ATT_RESULT.incompatible]: 'differentSeasons',
  [ATT_RESULT.busy]: 'busy',
};

/**
 * Sends and receives shares between devices that need not be paired. Each `protocol` is a value of
 * SHARE_PROTOCOLS, which the caller imports because it holds the holdover tables.
 */
export function createNearbyShare({ radio, crypto, logger }) {
  let launchId;

  /**
   * Makes this device visible for shares of `protocol` and looks for others. `onShare(share)` returns
   * whether it has taken the share. Returns a stop function.
   */
  function startReceiving(protocol, { deviceName, onDevicesChanged, onShare, onRefused }) {
    const { service, buildInfo, readPayload } = protocol;
    const { info, inbox } = service.characteristics;

    // The sender measures its timer before the first frame. Counting from the last frame would
    // add the transfer time to the holdover time.
    function handlePayload(payload, _centralId, firstFrameAt) {
      const { share, failure } = readPayload(decodeJson(payload, mixed(), logger), firstFrameAt);
      if (share) return onShare(share) ? ATT_RESULT.accepted : ATT_RESULT.busy;
      onRefused(failure.code);
      return failure.code === 'differentSeasons' ? ATT_RESULT.incompatible : ATT_RESULT.refused;
    }

    launchId ??= crypto.createUuid();
    radio.setReadValue(info, encodeJson(buildInfo({ id: launchId, name: deviceName })));
    const stopFunctions = [
      radio.receive(inbox, { onPayload: handlePayload }),
      radio.advertise(service),
      startDiscovery({ radio, logger }, service, onDevicesChanged),
    ];

    return () => {
      stopFunctions.forEach((stop) => stop());
      radio.setReadValue(info, Buffer.alloc(0));
    };
  }

  /** Resolves to "delivered", "deliveredPartly" or the code of the failure. */
  async function sendShare(protocol, address, share) {
    const { service, findIncompatibility, buildPayload, isPayloadPartial } = protocol;
    let connection;
    try {
      connection = await radio.connect(address);
      const info = await readInfo(connection, service, logger);
      const failureCode = info ? findIncompatibility(info, share) : 'notReceiving';
      if (failureCode) return failureCode;

      const payload = buildPayload(share, Date.now());
      const result = await connection.writePayload(
        service.characteristics.inbox,
        encodeJson(payload),
      );
      if (result !== ATT_RESULT.accepted) return FAILURE_BY_ATT_RESULT[result] ?? 'connectionLost';
      return isPayloadPartial(info, payload) ? 'deliveredPartly' : 'delivered';
    } catch (error) {
      logger.logError('share/send', error);
      return 'connectionLost';
    } finally {
      connection?.release();
    }
  }

  return { startReceiving, sendShare };
}
