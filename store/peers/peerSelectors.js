import { selectIsItemChecked } from '../checklist/checklistSelectors.js';
import { selectActivePeer, selectReceivedItemIds } from './peersSlice.js';
import { selectBluetoothState, selectPairing, selectSync } from './peerStatusSlice.js';

const RADIO_PAIRING_STEPS = ['showingCode', 'connecting', 'confirming'];

/**
 * Returns "unpaired", "disconnected", "syncing", "paused" or "synced" for the `scope`
 * "checklist" or "altitude".
 */
export function selectSyncStatus(state, scope) {
  if (!selectActivePeer(state)) return 'unpaired';
  return selectSync(state)?.[scope] ?? 'disconnected';
}

/** The peer to keep a session with. Pairing uses the same characteristics, so it has priority. */
export function selectPeerToConnect(state) {
  const isPairing = RADIO_PAIRING_STEPS.includes(selectPairing(state)?.step);
  return isPairing ? undefined : selectActivePeer(state);
}

export const selectReceivedCheckCount = (state) =>
  selectReceivedItemIds(state).filter((itemId) => selectIsItemChecked(state, itemId)).length;

export function selectSyncPause(state) {
  if (selectSyncStatus(state, 'checklist') !== 'paused') return null;
  return { ...selectSync(state), peerName: selectActivePeer(state).name };
}

export const selectIsBluetoothBlocked = (state) =>
  ['off', 'unauthorized', 'unsupported'].includes(selectBluetoothState(state));
