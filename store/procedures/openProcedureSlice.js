import { selectActivePeer } from '../pairing/pairingSlice.js';
import { selectDeviceId } from '../settings/settingsSlice.js';
import { createSyncedSlice } from '../syncedState/createSyncedSlice.js';

/** The id of the procedure that each device shows, or null, by device id. It is not stored. */
const openProcedures = createSyncedSlice(
  'openProcedure',
  (_deviceId, documentId) => documentId === null || typeof documentId === 'string',
);

export const openProcedureSlice = openProcedures.slice;
export const openProcedureTopic = { ...openProcedures.topic, needsHandbook: true };

export const selectOpenProcedureId = (state) =>
  openProcedures.selectValues(state)[selectDeviceId(state)];

export const selectPeerProcedureId = (state) =>
  openProcedures.selectValues(state)[selectActivePeer(state)?.deviceId];

export const setOpenProcedure = (documentId) => (dispatch, getState) => {
  if (documentId === selectOpenProcedureId(getState())) return;
  dispatch(openProcedures.setValue(selectDeviceId(getState()), documentId));
};

/** Has no effect when another screen has already opened its own procedure. */
export const closeProcedure = (documentId) => (dispatch, getState) => {
  if (documentId === selectOpenProcedureId(getState())) dispatch(setOpenProcedure(null));
};
