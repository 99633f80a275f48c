import { Buffer } from 'buffer';
import { encodeJson } from '../radio/framing.js';
import { decodeMessage } from './messages.js';

// A loss in one direction is detected after the sum of both, which must stay below 5 s.
const HEARTBEAT_INTERVAL_MS = 1000;
const ACK_TIMEOUT_MS = 3500;
// Each session compares the two clocks once, so a clock that is set needs a new session.
const MAX_CLOCK_JUMP_MS = 60_000;
const NONCE_BYTES = 12;

function createNonce(counter) {
  const nonce = Buffer.alloc(NONCE_BYTES);
  nonce.writeUInt32BE(counter, NONCE_BYTES - 4);
  return nonce;
}

/**
 * An encrypted, ordered and acknowledged message stream. The nonce is the message's index in its
 * direction, so an altered, replayed or missing message fails to decrypt and closes the session.
 *
 * `onOpened(session)` is called once the other side is authenticated. It returns the session's
 * listener: `{ onMessage(message), onDelivered(), onClosed() }`.
 */
export function createSession({ crypto, keys, sendPayload, onOpened, onClosed }) {
  const outbox = [];
  let listener = null;
  let sentCount = 0;
  let receivedCount = 0;
  let acknowledgedCount = 0;
  let requiredAckCount = 0;
  let lastAckAt = 0;
  let lastReceivedAt = Date.now();
  let isAckDue = false;
  let isSending = false;
  let isEnding = false;
  let isClosed = false;
  let ackTimeoutId = setTimeout(close, ACK_TIMEOUT_MS);
  const heartbeatIntervalId = setInterval(sendAck, HEARTBEAT_INTERVAL_MS);

  const isDelivered = () => outbox.length === 0 && acknowledgedCount >= requiredAckCount;

  function close() {
    if (isClosed) return;
    isClosed = true;
    clearTimeout(ackTimeoutId);
    clearInterval(heartbeatIntervalId);
    onClosed();
    listener?.onClosed();
  }

  function closeIfEnded() {
    if (isEnding && !isSending && isDelivered()) close();
  }

  function takeNextMessage() {
    if (isAckDue) {
      isAckDue = false;
      return { type: 'ack', count: receivedCount };
    }
    requiredAckCount = sentCount + 1;
    return outbox.shift();
  }

  async function flushOutbox() {
    if (isSending) return;
    isSending = true;
    while (!isClosed && (isAckDue || outbox.length > 0)) {
      const plaintext = encodeJson(takeNextMessage());
      const payload = crypto.encrypt(keys.sendKey, createNonce(sentCount), plaintext);
      sentCount += 1;
      await sendPayload(payload).catch(close);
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
    // Android pauses timers in the background but still delivers messages.
    if (Date.now() - lastAckAt > HEARTBEAT_INTERVAL_MS) sendAck();
    // Only a growing count proves that both directions work.
    if (count <= acknowledgedCount) return;
    const wasDelivered = isDelivered();
    acknowledgedCount = count;
    clearTimeout(ackTimeoutId);
    ackTimeoutId = setTimeout(close, ACK_TIMEOUT_MS);
    if (!wasDelivered && isDelivered()) listener.onDelivered?.();
    closeIfEnded();
  }

  const session = {
    keys,
    close,

    /** Whether the other side has applied every message passed to `send`. */
    isDelivered,

    send(message) {
      if (isClosed) return;
      outbox.push(message);
      flushOutbox();
    },

    closeAfterDelivery() {
      isEnding = true;
      closeIfEnded();
    },

    receivePayload(payload) {
      if (isClosed) return;
      const plaintext = crypto.decrypt(keys.receiveKey, createNonce(receivedCount), payload);
      const message = plaintext && decodeMessage(plaintext);
      const isAckInvalid = message?.type === 'ack' && message.count > sentCount;
      const hasClockJumped = Math.abs(Date.now() - lastReceivedAt) > MAX_CLOCK_JUMP_MS;
      if (!message || isAckInvalid || hasClockJumped) {
        close();
        return;
      }
      lastReceivedAt = Date.now();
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
