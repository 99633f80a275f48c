import { parsePairingCode } from '../../peer/link/pairingCode.js';
import { noticeShown } from '../notices/noticeSlice.js';
import {
  pairingAgreed,
  peerForgotten,
  peerPaired,
  peerRestored,
  selectActivePeer,
  selectDeviceProfile,
  selectPendingPeer,
  selectSavedPeer,
} from './pairingSlice.js';
import { pairingProgressed, selectPairingProgress } from './radioSlice.js';

const createProgressHandler = (dispatch) => (progress) =>
  dispatch(
    progress.step === 'finishing'
      ? pairingAgreed({ ...progress.peer, pairedAt: Date.now() })
      : pairingProgressed(progress),
  );

export const failPairing = (code) => pairingProgressed({ step: 'failed', failure: { code } });

/** Dispatched for each session that opens. */
export const completePendingPairing = () => (dispatch, getState) => {
  const peer = selectPendingPeer(getState());
  if (!peer) return;
  dispatch(peerPaired());
  dispatch(noticeShown({ code: 'paired', peerName: peer.name }));
};

/** The outcome appears in `selectBluetoothState`. */
export const requestBluetoothAccess =
  () =>
  (_dispatch, _getState, { radio }) =>
    radio.requestAccess();

/** Returns the text of the QR code, which holds a secret and so stays out of the store. */
export const hostPairing =
  () =>
  (dispatch, getState, { peerLink }) => {
    dispatch(pairingProgressed({ step: 'showingCode' }));
    return peerLink.hostPairing(selectDeviceProfile(getState()), createProgressHandler(dispatch));
  };

export const startCodeScan = () => pairingProgressed({ step: 'scanning' });

export const joinPairing =
  (scannedText) =>
  (dispatch, getState, { peerLink }) => {
    // The camera reports the same code many times a second.
    if (selectPairingProgress(getState())?.step !== 'scanning') return;
    const { failure, ...code } = parsePairingCode(scannedText);
    if (failure) {
      dispatch(failPairing(failure.code));
      return;
    }
    dispatch(pairingProgressed({ step: 'connecting' }));
    peerLink.joinPairing(code, selectDeviceProfile(getState()), createProgressHandler(dispatch));
  };

export const confirmPairing =
  () =>
  (_dispatch, _getState, { peerLink }) =>
    peerLink.confirmPairing();

export const cancelPairing =
  () =>
  (dispatch, _getState, { peerLink }) => {
    peerLink.cancelPairing();
    dispatch(pairingProgressed(null));
  };

/** A listener deletes the pairing secret once the undo has gone. */
export const forgetPeer = (deviceId) => (dispatch, getState) => {
  const peer = selectSavedPeer(getState(), deviceId);
  const undoAction = peerRestored({ peer, isActive: peer === selectActivePeer(getState()) });
  dispatch(noticeShown({ code: 'peerForgotten', peerName: peer.name, undoAction }));
  dispatch(peerForgotten(deviceId));
};
