import { Buffer } from 'buffer';
import { encodeJson } from '../radio/framing.js';
import { readInfo, startDiscovery } from './discovery.js';
import { SHARE_PROTOCOLS } from './protocols.js';

/** Sends and receives shares between unpaired devices. A `kind` is a key of SHARE_PROTOCOLS. */
export function createNearbyShare(services) {
  const { radio, crypto, logger } = services;
  let launchId;

  function readShare(kind, payload, receivedAt) {
    try {
      return SHARE_PROTOCOLS[kind].readPayload(payload, receivedAt);
    } catch (error) {
      // Yup overflows the stack when it formats the message for a deeply nested value.
      logger.logError('share/read', error);
      return { failure: { code: 'unreadable' } };
    }
  }

  /**
   * Makes this device visible for shares of `kind` and looks for others. `onShare(share)` returns
   * "delivered", "busy" or "locked". Returns a stop function.
   */
  function startReceiving(kind, { deviceName, onDevicesChanged, onShare, onRefused }) {
    const { service, transport, buildInfo } = SHARE_PROTOCOLS[kind];
    const { info } = service.characteristics;

    /** Returns the status that the sender sees. */
    function handlePayload(payload, receivedAt) {
      const { share, failure } = readShare(kind, payload, receivedAt);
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
  async function sendShare(kind, address, share) {
    const { service, transport, findIncompatibility, buildPayload, isPayloadPartial } =
      SHARE_PROTOCOLS[kind];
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
