import { listChanges } from '../../domain/checklist/checklistChanges.js';
import { findHandbookDifference } from '../../domain/sync/compareHandbooks.js';
import { selectChecklistChanges } from '../checklist/checklistSelectors.js';
import { describeHandbook, mergeChecklistChange } from './syncThunks.js';

/**
 * Exchanges checklist changes while both devices have the same handbook. Messages are ordered, so
 * a change belongs to the handbook that its sender announced last. Each announcement of a
 * matching handbook makes both sides send a snapshot of all their changes.
 */
export function createChecklistSync({ dispatch, getState, sendMessage, sendChanges }) {
  // A handbook is undefined until it is known, and null on a device that has none.
  let local = { revision: 0, handbook: undefined };
  let remote = { revision: 0, handbook: undefined };
  let hasSnapshot = false;

  const areHandbooksKnown = () => local.handbook !== undefined && remote.handbook !== undefined;
  const doHandbooksMatch = () => !findHandbookDifference(local.handbook, remote.handbook);

  function sendSnapshot() {
    if (!doHandbooksMatch()) return;
    sendChanges('checklist', listChanges(selectChecklistChanges(getState())));
    sendMessage({ type: 'snapshotEnd', revision: remote.revision });
  }

  function getChecklistStatus() {
    if (areHandbooksKnown() && !doHandbooksMatch()) return 'paused';
    return hasSnapshot ? 'synced' : 'syncing';
  }

  return {
    getStatus: () => ({
      checklist: getChecklistStatus(),
      localHandbook: local.handbook,
      remoteHandbook: remote.handbook,
    }),

    /** Stops the exchange synchronously, then announces the handbook once it has been read. */
    async announceHandbook() {
      const announcement = { revision: local.revision + 1, handbook: undefined };
      local = announcement;
      hasSnapshot = false;
      announcement.handbook = await dispatch(describeHandbook());
      if (local !== announcement) return;
      sendMessage({ type: 'handbook', ...announcement });
      sendSnapshot();
    },

    sendChange(change) {
      if (doHandbooksMatch()) sendChanges('checklist', [change]);
    },

    handleHandbook({ revision, handbook }) {
      remote = { revision, handbook };
      hasSnapshot = false;
      sendSnapshot();
    },

    handleChanges(changes) {
      if (!doHandbooksMatch()) return;
      changes.forEach((change) =>
        dispatch(mergeChecklistChange(change, { isSnapshot: !hasSnapshot })),
      );
    },

    // Parts of a snapshot for an earlier revision may have been discarded.
    handleSnapshotEnd({ revision }) {
      hasSnapshot = revision === local.revision;
    },
  };
}
