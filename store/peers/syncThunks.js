import { applyChange } from '../../domain/checklist/checklistChanges.js';
import {
  selectCheckedItems,
  selectChecklistChanges,
  selectIsItemChecked,
} from '../checklist/checklistSelectors.js';
import { checklistChanged } from '../checklist/checklistSlice.js';
import { handbookApi, selectHandbookKey } from '../handbook/handbookApi.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { selectActivePackage, selectSelectedAircraft } from '../packages/packagesSlice.js';
import { checkReceived, selectActivePeer } from './peersSlice.js';

const NO_HANDBOOK = { handbook: null, sectionIds: [] };

/** Resolves to the `handbook` that two devices compare, and the ids of its checklist sections. */
export const describeHandbook =
  () =>
  async (dispatch, getState, { crypto }) => {
    const aircraft = selectSelectedAircraft(getState());
    if (!aircraft) return NO_HANDBOOK;
    const { aircraftType, qrhVersion } = selectActivePackage(getState());
    const { getCatalog } = handbookApi.endpoints;
    const { data: catalog } = await dispatch(
      getCatalog.initiate(selectHandbookKey(getState()), { subscribe: false }),
    );
    if (!catalog) return NO_HANDBOOK;

    const checklists = catalog.documents.filter(({ tab }) => tab === 'CKL');
    const contentHashes = checklists.map(({ contentHash }) => contentHash);
    const checklistHash = crypto.computeSha256(contentHashes.join());
    return {
      handbook: { aircraftType, qrhVersion, msn: aircraft.msn, checklistHash },
      sectionIds: checklists.map(({ id }) => id),
    };
  };

const mergeReset = (reset) => (dispatch, getState) => {
  const previousCount = selectCheckedItems(getState()).length;
  dispatch(checklistChanged(reset));
  const clearedCount = previousCount - selectCheckedItems(getState()).length;
  if (clearedCount === 0) return;

  const { name } = selectActivePeer(getState());
  dispatch(noticeShown({ code: 'checksResetByPeer', peerName: name, clearedCount }));
};

/** `isSnapshot` is true for a change that was made while the devices were not in sync. */
export const mergeChecklistChange =
  (change, { isSnapshot }) =>
  (dispatch, getState) => {
    const changes = selectChecklistChanges(getState());
    // Other slices react to a full reset, so one that is already known must not be dispatched.
    if (applyChange(changes, change) === changes) return;
    if (change.type === 'fullReset' || change.type === 'sectionReset') {
      dispatch(mergeReset(change));
      return;
    }
    const isNewCheck = change.checked && !selectIsItemChecked(getState(), change.itemId);
    dispatch(checklistChanged(change));
    if (isSnapshot && isNewCheck) dispatch(checkReceived(change.itemId));
  };
