import { ATT_RESULT, CROSSCHECK_SERVICE, PAIRED_CHANNEL } from '../radio/gatt.js';
import { decodeHello, deriveSessionKeys, encodeReply } from './handshake.js';
import { createSession } from './session.js';

/**
 * Advertises and accepts sessions from a central that knows `secret`. With `pairingKeyPair`, the
 * key pair of a QR code, it accepts a single session. Returns a stop function.
 */
export function startPeripheralRole({
  radio,
  crypto,
  logger,
  channel = PAIRED_CHANNEL,
  secret,
  pairingKeyPair,
  onOpened,
}) {
  const { hello, uplink, downlink } = channel;
  const sessions = new Map();
  const usedPublicKeys = new Set();
  let isAccepting = true;

  function closeSessionsExcept(retainedSession) {
    [...sessions.values()]
      .filter((session) => session !== retainedSession)
      .forEach((session) => session.close());
  }

  // An old hello can be replayed, so another central takes over only after authentication.
  function handleOpened(session) {
    isAccepting = !pairingKeyPair;
    closeSessionsExcept(session);
    return onOpened(session);
  }

  function handleHello(payload, centralId) {
    const remotePublicKey = isAccepting && decodeHello({ crypto, logger }, secret, payload);
    if (!remotePublicKey) return ATT_RESULT.refused;
    // With `pairingKeyPair`, a repeated public key would repeat the session's keys and nonces.
    if (usedPublicKeys.has(remotePublicKey.toString('hex'))) return ATT_RESULT.refused;
    usedPublicKeys.add(remotePublicKey.toString('hex'));

    const keyPair = pairingKeyPair ?? crypto.createKeyPair();
    const keys = deriveSessionKeys(crypto, {
      role: 'peripheral',
      secret,
      keyPair,
      remotePublicKey,
    });
    if (!keys) return ATT_RESULT.refused;

    sessions.get(centralId)?.close();
    const sendPayload = (bytes, onFrameSent) =>
      radio.notify(centralId, downlink, bytes, onFrameSent);
    const replyDelivery = sendPayload(encodeReply(keyPair.publicKey));
    const session = createSession({
      crypto,
      logger,
      keys,
      sendPayload,
      onOpened: handleOpened,
      onClosed: () => sessions.delete(centralId),
    });
    sessions.set(centralId, session);
    replyDelivery.catch((error) => {
      logger.logError('sync/accept', error);
      session.close();
    });
    return ATT_RESULT.accepted;
  }

  // An iOS peripheral cannot disconnect a central; a refused write tells it that the session ended.
  function handleUplink(payload, centralId) {
    sessions.get(centralId)?.receivePayload(payload);
    return sessions.has(centralId) ? ATT_RESULT.accepted : ATT_RESULT.refused;
  }

  const stopFunctions = [
    radio.receive(hello, { onPayload: handleHello }),
    radio.receive(uplink, {
      onFrame: (centralId) => sessions.get(centralId)?.reportFrameReceived(),
      onPayload: handleUplink,
      onCentralDisconnected: (centralId) => sessions.get(centralId)?.close(),
    }),
    radio.advertise(CROSSCHECK_SERVICE),
  ];

  return () => {
    stopFunctions.forEach((stop) => stop());
    closeSessionsExcept(null);
  };
}
