import { createSession } from '../../peer/link/session.js';
import { encodeJson } from '../../peer/radio/framing.js';
import { createNodeCrypto } from '../fakes/crypto.js';

const FIRST_NONCE = Buffer.alloc(12);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('an acknowledgement of a message that was never sent ends the session', () => {
  const crypto = createNodeCrypto();
  const keys = { sendKey: crypto.createRandomBytes(32), receiveKey: crypto.createRandomBytes(32) };
  const onClosed = jest.fn();
  const session = createSession({
    crypto,
    keys,
    sendPayload: async () => {},
    onOpened: () => ({ onClosed() {} }),
    onClosed,
  });

  const ack = encodeJson({ type: 'ack', count: 50 });
  session.receivePayload(crypto.encrypt(keys.receiveKey, FIRST_NONCE, ack));

  expect(onClosed).toHaveBeenCalledTimes(1);
});
