import { ATT_RESULT, CROSSCHECK_SERVICE, PAIRED_CHANNEL } from '../radio/gatt.js';
import { decodeReply, deriveSessionKeys, encodeHello } from './handshake.js';
import { createSession } from './session.js';

const HANDSHAKE_TIMEOUT_MS = 5000;

const { info } = CROSSCHECK_SERVICE.characteristics;

/**
 * Connects to `address` and runs one session. `onEnded` is called once, after a failed attempt
 * or at the end of the session. Returns a function that ends it early.
 */
export function startCentralAttempt(
  address,
  { radio, crypto, logger, channel = PAIRED_CHANNEL, secret, expectedPublicKey, onOpened, onEnded },
) {
  const { hello, uplink, downlink } = channel;
  const keyPair = crypto.createKeyPair();
  let connection = null;
  let session = null;
  let handshakeTimeoutId;
  let hasEnded = false;

  function endAttempt() {
    if (hasEnded) return;
    hasEnded = true;
    clearTimeout(handshakeTimeoutId);
    session?.close();
    connection?.release();
    onEnded();
  }

  async function sendPayload(characteristic, payload, onFrameSent) {
    const result = await connection.writePayload(characteristic, payload, onFrameSent);
    if (result !== ATT_RESULT.accepted) endAttempt();
  }

  // Payloads of the peripheral's previous session can arrive before the reply.
  function handleReply(payload) {
    const remotePublicKey = decodeReply(payload, logger);
    if (!remotePublicKey) return;
    if (expectedPublicKey && !expectedPublicKey.equals(remotePublicKey)) return;
    const keys = deriveSessionKeys(crypto, { role: 'central', secret, keyPair, remotePublicKey });
    if (!keys) return;

    clearTimeout(handshakeTimeoutId);
    session = createSession({
      crypto,
      logger,
      keys,
      sendPayload: (bytes, onFrameSent) => sendPayload(uplink, bytes, onFrameSent),
      onOpened,
      onClosed: endAttempt,
    });
  }

  async function sendHello() {
    connection = await radio.connect(address, endAttempt);
    if (hasEnded) {
      connection.release();
      return;
    }
    handshakeTimeoutId = setTimeout(endAttempt, HANDSHAKE_TIMEOUT_MS);
    connection.subscribe(downlink, {
      onFrame: () => session?.reportFrameReceived(),
      onPayload: (payload) => (session ? session.receivePayload(payload) : handleReply(payload)),
    });
    // A subscription has no completion event. Requests run in order, so this read waits for it.
    await connection.read(info);
    await sendPayload(hello, encodeHello(crypto, secret, keyPair.publicKey));
  }

  sendHello().catch((error) => {
    logger.logError('sync/connect', error);
    endAttempt();
  });
  return endAttempt;
}
