// Carries a share in one encrypted session of peer/link.
import { Buffer } from 'buffer';
import { startCentralAttempt } from '../link/centralAttempt.js';
import { startPeripheralRole } from '../link/peripheralRole.js';
import { SHARE_CHANNEL } from '../radio/gatt.js';

// Unpaired devices share no secret, so the handshake authenticates neither of them.
const SESSION_OPTIONS = { channel: SHARE_CHANNEL, secret: Buffer.from('crosscheck/unpaired') };
const RESULT_STATUSES = ['delivered', 'busy', 'refused'];

const receivePayloads = (services, onPayload) =>
  startPeripheralRole({
    ...services,
    ...SESSION_OPTIONS,
    onOpened: (session) => ({
      onMessage(message) {
        session.sendMessage({ type: 'result', status: onPayload(message, Date.now()) });
        session.closeAfterDelivery();
      },
    }),
  });

const sendPayload = (services, { address }, payload) =>
  new Promise((resolve) => {
    let status = 'connectionLost';
    startCentralAttempt(address, {
      ...services,
      ...SESSION_OPTIONS,
      onOpened(session) {
        session.sendMessage(payload);
        return {
          onMessage(message) {
            status = RESULT_STATUSES.includes(message.status) ? message.status : 'refused';
            session.closeAfterDelivery();
          },
        };
      },
      onEnded: () => resolve(status),
    });
  });

export const sessionTransport = { receivePayloads, sendPayload };
