import { Buffer } from 'buffer';
import { encodeJson } from '../radio/framing.js';
import { readInfo, startDiscovery } from './discovery.js';

/**
 * Sends and receives shares between devices that need not be paired. Each `protocol` is a value of
 * SHARE_PROTOCOLS, which the caller imports because it holds the holdover tables.
 */
export function createNearbyShare(services) {
  const { radio, crypto, logger } = services;
  let launchId;

  function readShare({ readPayload }, payload, receivedAt) {
    try {
      return readPayload(payload, receivedAt);
    } catch (error) {
      // Yup overflows the stack when it formats the message for a deeply nested value.
      logger.logError('share/read', error);
      return { failure: { code: 'unreadable' } };
    }
  }

  /**
   * Makes this device visible for shares of `protocol` and looks for others. `onShare(share)` returns
   * "delivered", "busy" or "locked". Returns a stop function.
   */
  function startReceiving(protocol, { deviceName, onDevicesChanged, onShare, onRefused }) {
    const { service, transport, buildInfo } = protocol;
    const { info } = service.characteristics;

    /** Returns the status that the sender sees. */
    function handlePayload(payload, receivedAt) {
      const { share, failure } = readShare(protocol, payload, receivedAt);
      if (share) return onShare(share);
      onRefused(failure.code);
      return failure.code === 'differentSeasons' ? failure.code : 'refused';
    }

    launchId ??= crypto.createUuid();
    radio.setReadValue(info, encodeJson(buildInfo({ id: launchId, name: deviceName })));
    const stopFunctions = [
      transport.receivePayloads(services, handlePayload),
      radio.advertise(service),
      startDiscovery(services, service, onDevicesChanged),
    ];

    return () => {
      stopFunctions.forEach((stop) => stop());
      radio.setReadValue(info, Buffer.alloc(0));
    };
  }

  /** Resolves to "delivered", "deliveredPartly" or the code of the failure. */
  async function sendShare(protocol, address, share) {
    const { service, transport, findIncompatibility, buildPayload, isPayloadPartial } = protocol;
    let connection;
    try {
      connection = await radio.connect(address);
      const info = await readInfo(connection, service, logger);
      const failureCode = info ? findIncompatibility(info, share) : 'notReceiving';
      if (failureCode) return failureCode;

      const payload = buildPayload(share, Date.now());
      const status = await transport.sendPayload(services, { address, connection }, payload);
      return status === 'delivered' && isPayloadPartial(info, payload) ? 'deliveredPartly' : status;
    } catch (error) {
      logger.logError('share/send', error);
      return 'connectionLost';
    } finally {
      connection?.release();
    }
  }

  return { startReceiving, sendShare };
}
