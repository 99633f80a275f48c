import { Buffer } from 'buffer';
import { object } from 'yup';
import { requiredTextSchema } from '../../domain/schemaFields.js';
import { decodeJson, encodeJson } from '../radio/framing.js';

// A loss in one direction is detected after the sum of both, which must stay below 5 s.
const HEARTBEAT_INTERVAL_MS = 1000;
const FRAME_TIMEOUT_MS = 3500;
// Each session compares the two clocks once, so a clock that is set needs a new session.
const MAX_CLOCK_JUMP_MS = 60_000;
const NONCE_BYTES = 12;

const envelopeSchema = object({ type: requiredTextSchema }).required();

function createNonce(counter) {
  const nonce = Buffer.alloc(NONCE_BYTES);
  nonce.writeUInt32BE(counter, NONCE_BYTES - 4);
  return nonce;
}

/** Calls `onTimeout` unless it is restarted within FRAME_TIMEOUT_MS. */
function startWatchdog(onTimeout) {
  let timeoutId = setTimeout(onTimeout, FRAME_TIMEOUT_MS);
  return {
    restart() {
      clearTimeout(timeoutId);
      timeoutId &&= setTimeout(onTimeout, FRAME_TIMEOUT_MS);
    },
    cancel() {
      clearTimeout(timeoutId);
      timeoutId = null;
    },
  };
}

/**
 * An encrypted, ordered and acknowledged stream of `{ type, ...fields }`. The nonce is a message's
 * index in its direction, so an altered, replayed or missing one closes the session. So does a
 * direction without frames; a message may take any time.
 *
 * `sendPayload(bytes, onFrameSent)` rejects on link loss. `onOpened(session)` is called once the
 * other side is authenticated, and returns `{ onMessage(message), onDelivered(), onClosed() }`.
 * That listener validates the fields of each message.
 */
export function createSession({ crypto, logger, keys, sendPayload, onOpened, onClosed }) {
  const outbox = [];
  const receiveWatchdog = startWatchdog(close);
  const sendWatchdog = startWatchdog(close);
  const heartbeatIntervalId = setInterval(sendAck, HEARTBEAT_INTERVAL_MS);
  let listener = null;
  let sentCount = 0;
  let receivedCount = 0;
  let acknowledgedCount = 0;
  let requiredAckCount = 0;
  let lastAckAt = 0;
  let lastFrameAt = Date.now();
  let isAckDue = false;
  let isSending = false;
  let isEnding = false;
  let isClosed = false;

  const isDelivered = () => outbox.length === 0 && acknowledgedCount >= requiredAckCount;

  function close() {
    if (isClosed) return;
    isClosed = true;
    receiveWatchdog.cancel();
    sendWatchdog.cancel();
    clearInterval(heartbeatIntervalId);
    onClosed();
    listener?.onClosed?.();
  }

  function closeIfEnded() {
    if (isEnding && !isSending && isDelivered()) close();
  }

  function takeNextMessage() {
    // On a very slow link, consecutive heartbeats would keep every other message waiting.
    const followsAck = sentCount > requiredAckCount;
    if (isAckDue && !(followsAck && outbox.length > 0)) {
      isAckDue = false;
      return { type: 'ack', count: receivedCount };
    }
    requiredAckCount = sentCount + 1;
    return outbox.shift();
  }

  async function flushOutbox() {
    if (isSending) return;
    isSending = true;
    try {
      while (!isClosed && (isAckDue || outbox.length > 0)) {
        const plaintext = encodeJson(takeNextMessage());
        const payload = crypto.encrypt(keys.sendKey, createNonce(sentCount), plaintext);
        sentCount += 1;
        await sendPayload(payload, sendWatchdog.restart);
      }
    } catch (error) {
      logger.logError('sync/send', error);
      close();
    }
    isSending = false;
    closeIfEnded();
  }

  function sendAck() {
    isAckDue = true;
    lastAckAt = Date.now();
    flushOutbox();
  }

  function handleAck({ count }) {
    if (!Number.isInteger(count) || count > sentCount) {
      close();
      return;
    }
    const wasDelivered = isDelivered();
    acknowledgedCount = count;
    if (!wasDelivered && isDelivered()) listener.onDelivered?.();
    closeIfEnded();
  }

  const session = {
    keys,
    close,

    /** Whether the other side has handled every message passed to `sendMessage`. */
    isDelivered,

    sendMessage(message) {
      if (isClosed) return;
      outbox.push(message);
      flushOutbox();
    },

    closeAfterDelivery() {
      isEnding = true;
      closeIfEnded();
    },

    /** Call it for every frame, and before `receivePayload` for the last one of a payload. */
    reportFrameReceived() {
      if (Math.abs(Date.now() - lastFrameAt) > MAX_CLOCK_JUMP_MS) close();
      lastFrameAt = Date.now();
      receiveWatchdog.restart();
      // Android pauses timers in the background but still delivers frames.
      if (lastFrameAt - lastAckAt > HEARTBEAT_INTERVAL_MS) sendAck();
    },

    receivePayload(payload) {
      if (isClosed) return;
      const plaintext = crypto.decrypt(keys.receiveKey, createNonce(receivedCount), payload);
      const message = plaintext && decodeJson(plaintext, envelopeSchema, logger);
      if (!message) {
        close();
        return;
      }
      receivedCount += 1;
      listener ??= onOpened(session);
      if (message.type === 'ack') {
        handleAck(message);
      } else {
        sendAck();
        listener.onMessage(message);
      }
    },
  };

  sendAck();
  return session;
}
