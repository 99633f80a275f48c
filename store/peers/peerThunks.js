import { parsePairingCode } from '../../peer/link/pairingCode.js';
import { noticeShown } from '../notices/noticeSlice.js';
import {
  getDeviceProfile,
  peerForgotten,
  peerPaired,
  peerRestored,
  selectActivePeer,
  selectSavedPeer,
} from './peersSlice.js';
import { pairingChanged, selectPairing } from './peerStatusSlice.js';

const createProgressHandler = (dispatch) => (progress) => {
  if (progress.step === 'paired') {
    dispatch(peerPaired({ ...progress.peer, pairedAt: Date.now() }));
    dispatch(noticeShown({ code: 'paired', peerName: progress.peer.name }));
  } else {
    dispatch(pairingChanged(progress));
  }
};

/** The outcome appears in `selectBluetoothState`. */
export const requestBluetoothAccess =
  () =>
  (_dispatch, _getState, { radio }) =>
    radio.requestAccess();

/** Returns the text of the QR code, which holds a secret and so stays out of the store. */
export const offerPairing =
  () =>
  (dispatch, getState, { peerLink }) => {
    dispatch(pairingChanged({ step: 'showingCode' }));
    return peerLink.offerPairing(getDeviceProfile(getState()), createProgressHandler(dispatch));
  };

export const startCodeScan = () => pairingChanged({ step: 'scanning' });

export const joinPairing =
  (scannedText) =>
  (dispatch, getState, { peerLink }) => {
    // The camera reports the same code many times a second.
    if (selectPairing(getState())?.step !== 'scanning') return;
    const { error, ...code } = parsePairingCode(scannedText);
    if (error) {
      dispatch(pairingChanged({ step: 'failed', error }));
      return;
    }
    dispatch(pairingChanged({ step: 'connecting' }));
    peerLink.joinPairing(code, getDeviceProfile(getState()), createProgressHandler(dispatch));
  };

export const confirmPairing =
  () =>
  (_dispatch, _getState, { peerLink }) =>
    peerLink.confirmPairing();

export const cancelPairing =
  () =>
  (dispatch, _getState, { peerLink }) => {
    peerLink.cancelPairing();
    dispatch(pairingChanged(null));
  };

/** A listener deletes the pairing secret once the undo has gone. */
export const forgetPeer = (deviceId) => (dispatch, getState) => {
  const peer = selectSavedPeer(getState(), deviceId);
  const undoAction = peerRestored({ peer, isActive: peer === selectActivePeer(getState()) });
  dispatch(noticeShown({ code: 'peerForgotten', peerName: peer.name, undoAction }));
  dispatch(peerForgotten(deviceId));
};
