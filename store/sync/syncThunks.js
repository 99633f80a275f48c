import { findTrimTable } from '../../domain/checklist/calculateTrim.js';
import { hasFutureEntry } from '../../domain/sync/clockSkew.js';
import { selectHasCrewWork } from '../checklist/checklistSelectors.js';
import { handbookApi, selectHandbookKey } from '../handbook/handbookApi.js';
import { clockSetBack } from '../lifecycleActions.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { selectActivePackage, selectSelectedAircraft } from '../packages/packagesSlice.js';
import { getSharedTime } from '../pairing/pairingSlice.js';
import { SYNC_TOPICS } from './syncTopics.js';

const NO_HANDBOOK = { handbook: null, documentIds: [] };
// An OEB is shown on the procedures that it changes.
const COMPARED_TAB_IDS = ['EMR', 'ABN', 'CKL', 'OEB'];

/** Resolves to the `handbook` that two devices compare, and the ids of its compared documents. */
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

    const summaries = catalog.documents.filter(({ tab }) => COMPARED_TAB_IDS.includes(tab));
    const trimRows = findTrimTable(catalog.trimTables, aircraft.variant)?.rows;
    const contentHash = crypto.computeSha256(
      JSON.stringify([trimRows, summaries.map((summary) => summary.contentHash)]),
    );
    return {
      handbook: { aircraftType, qrhVersion, msn: aircraft.msn, contentHash },
      documentIds: summaries.map(({ id }) => id),
    };
  };

export const discardFutureEntries = () => (dispatch, getState) => {
  const now = getSharedTime(getState());
  const isClockSetBack = Object.values(SYNC_TOPICS).some(({ selectEntries }) =>
    hasFutureEntry(selectEntries(getState()), now),
  );
  if (!isClockSetBack) return;

  const hadCrewWork = selectHasCrewWork(getState());
  dispatch(clockSetBack(now));
  if (hadCrewWork && !selectHasCrewWork(getState())) {
    dispatch(noticeShown({ code: 'clockSetBack' }));
  }
};
