import { nanoid } from '@reduxjs/toolkit';
import { noticeShown } from '../notices/noticeSlice.js';
import { selectDeviceName } from '../pairing/pairingSlice.js';
import { requestBluetoothAccess } from '../pairing/pairingThunks.js';
import { offerReceived } from './offersSlice.js';
import {
  selectActiveShareKind,
  selectIsShareLocked,
  selectOutgoingShare,
  selectPendingOffer,
} from './shareSelectors.js';
import {
  deliveryChanged,
  deliveryRemoved,
  devicesChanged,
  payloadRefused,
  sharingStarted,
  sharingStopped,
} from './shareSlice.js';

/** Lists nearby devices and receives offers of `kind`. Returns a stop function. */
export const startSharing =
  (kind) =>
  (dispatch, getState, { nearbyShare, haptics }) => {
    function handleShare(share) {
      if (selectIsShareLocked(getState(), kind)) return 'locked';
      // A second share must not replace the offer that the user is reading.
      if (selectPendingOffer(getState(), kind)) return 'busy';
      dispatch(offerReceived({ kind, offer: { ...share, id: nanoid() } }));
      haptics.playTick();
      return 'delivered';
    }

    dispatch(sharingStarted(kind));
    dispatch(requestBluetoothAccess());
    const stopNearbyShare = nearbyShare.startReceiving(kind, {
      deviceName: selectDeviceName(getState()),
      onDevicesChanged: (devices) => dispatch(devicesChanged(devices)),
      onShare: handleShare,
      onRefused: (refusal) => dispatch(payloadRefused(refusal)),
    });

    return () => {
      stopNearbyShare();
      dispatch(sharingStopped());
    };
  };

export const sendShare =
  (kind, device) =>
  async (dispatch, getState, { nearbyShare }) => {
    const senderName = selectDeviceName(getState());
    const share = { ...selectOutgoingShare(getState(), kind), senderName };
    dispatch(deliveryChanged({ device, status: 'sending' }));
    const status = await nearbyShare.sendShare(kind, device.address, share);

    if (selectActiveShareKind(getState()) === kind) {
      dispatch(deliveryChanged({ device, status }));
    } else {
      dispatch(deliveryRemoved(device.id));
      dispatch(noticeShown({ code: 'shareSent', status, deviceName: device.name }));
    }
  };
