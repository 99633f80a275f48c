import { MINUTE_MS, SECOND_MS } from '../../domain/time/units.js';

const CONNECT_TIMEOUTS = {
  peripheral: { timeoutMs: 5 * MINUTE_MS, error: 'expired' },
  central: { timeoutMs: 30 * SECOND_MS, error: 'notFound' },
};

/**
 * Runs one pairing on the session that `startRole(onOpened)` produces. The secret is saved only
 * after both users have confirmed. `onProgress` receives, in this order:
 *   { step: 'confirming', peerName, verificationCode, isConfirmed }
 *   { step: 'paired', peer: { deviceId, name, role } } or { step: 'failed', error }
 */
export function startPairing({ role, profile, startRole, saveSecret, onProgress }) {
  let session = null;
  let remoteProfile = null;
  let isConfirmed = false;
  let isRemoteConfirmed = false;
  let isCancelled = false;
  let hasStopped = false;

  const connectTimeout = CONNECT_TIMEOUTS[role];
  const timeoutId = setTimeout(() => failPairing(connectTimeout.error), connectTimeout.timeoutMs);
  const stopRole = startRole(handleOpened);

  const isAgreed = () => isConfirmed && isRemoteConfirmed && !isCancelled;

  function stopPairing() {
    hasStopped = true;
    clearTimeout(timeoutId);
    stopRole();
  }

  function failPairing(error) {
    stopPairing();
    if (!isCancelled) onProgress({ step: 'failed', error });
  }

  function completePairing() {
    stopPairing();
    const { deviceId, name } = remoteProfile;
    saveSecret(deviceId, session.keys.pairingSecret).then(
      () => onProgress({ step: 'paired', peer: { deviceId, name, role } }),
      () => failPairing('storage'),
    );
  }

  function reportConfirmation() {
    if (!remoteProfile || isCancelled) return;
    const { verificationCode } = session.keys;
    onProgress({ step: 'confirming', peerName: remoteProfile.name, verificationCode, isConfirmed });
    if (isAgreed()) session.closeAfterDelivery();
  }

  function handleMessage(message) {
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
    session.send({ type: 'profile', ...profile });
    return { onMessage: handleMessage, onClosed: handleClosed };
  }

  return {
    confirm() {
      if (hasStopped || !remoteProfile) return;
      isConfirmed = true;
      session.send({ type: 'confirm' });
      reportConfirmation();
    },

    /** Has no effect once both users have confirmed. */
    cancel() {
      if (hasStopped || isAgreed()) return;
      isCancelled = true;
      if (session) {
        session.send({ type: 'decline' });
        session.closeAfterDelivery();
      } else {
        stopPairing();
      }
    },
  };
}
