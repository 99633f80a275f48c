import { MINUTE_MS, SECOND_MS } from '../../domain/time/units.js';
import { createProfileMessage, isValidMessage } from './messages.js';

const CONNECT_TIMEOUTS = {
  peripheral: { timeoutMs: 5 * MINUTE_MS, code: 'expired' },
  central: { timeoutMs: 30 * SECOND_MS, code: 'notFound' },
};

/**
 * Runs one pairing on the session that `startRole(onOpened)` produces. The secret is saved only
 * after both users have confirmed. `onProgress` receives, in this order:
 *   { step: 'confirming', peerName, verificationCode, isConfirmed }
 *   { step: 'finishing', peer: { deviceId, name, role } } or { step: 'failed', failure }
 *
 * The other side may have missed the last confirmation. Only a session that opens with the saved
 * secret proves that both have it.
 */
export function startPairing({ role, profile, startRole, saveSecret, logger, onProgress }) {
  let session = null;
  let remoteProfile = null;
  let isConfirmed = false;
  let isRemoteConfirmed = false;
  let isCancelled = false;
  let hasStopped = false;

  const connectTimeout = CONNECT_TIMEOUTS[role];
  const timeoutId = setTimeout(() => failPairing(connectTimeout.code), connectTimeout.timeoutMs);
  const stopRole = startRole(handleOpened);

  const isAgreed = () => isConfirmed && isRemoteConfirmed && !isCancelled;

  function stopPairing() {
    hasStopped = true;
    clearTimeout(timeoutId);
    stopRole();
  }

  function failPairing(code) {
    stopPairing();
    if (!isCancelled) onProgress({ step: 'failed', failure: { code } });
  }

  function completePairing() {
    stopPairing();
    const { deviceId, name } = remoteProfile;
    saveSecret(deviceId, session.keys.pairingSecret).then(
      () => onProgress({ step: 'finishing', peer: { deviceId, name, role } }),
      (error) => {
        logger.logError('pairing/saveSecret', error);
        failPairing('secretNotSaved');
      },
    );
  }

  function reportConfirmation() {
    if (!remoteProfile || isCancelled) return;
    const { verificationCode } = session.keys;
    onProgress({ step: 'confirming', peerName: remoteProfile.name, verificationCode, isConfirmed });
    if (isAgreed()) session.closeAfterDelivery();
  }

  function handleMessage(message) {
    if (!isValidMessage(message)) {
      session.close();
      return;
    }
    if (message.type === 'profile') remoteProfile ??= message;
    if (message.type === 'confirm') isRemoteConfirmed = true;
    if (message.type === 'decline') failPairing('declined');
    else reportConfirmation();
  }

  function handleClosed() {
    if (hasStopped) return;
    if (isAgreed()) completePairing();
    else failPairing('linkLost');
  }

  function handleOpened(openedSession) {
    clearTimeout(timeoutId);
    session = openedSession;
    session.sendMessage(createProfileMessage(profile));
    return { onMessage: handleMessage, onClosed: handleClosed };
  }

  return {
    confirm() {
      if (hasStopped || !remoteProfile) return;
      isConfirmed = true;
      session.sendMessage({ type: 'confirm' });
      reportConfirmation();
    },

    /** Has no effect once both users have confirmed. */
    cancel() {
      if (hasStopped || isAgreed()) return;
      isCancelled = true;
      if (session) {
        session.sendMessage({ type: 'decline' });
        session.closeAfterDelivery();
      } else {
        stopPairing();
      }
    },
  };
}
