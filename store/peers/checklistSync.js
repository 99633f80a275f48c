import { listChanges } from '../../domain/checklist/checklistChanges.js';
import { decodeChange, encodeChange } from '../../domain/sync/changeEncoding.js';
import { findHandbookDifference } from '../../domain/sync/compareHandbooks.js';
import { selectChecklistChanges } from '../checklist/checklistSelectors.js';
import { describeHandbook, mergeChecklistChange } from './syncThunks.js';

/**
 * Exchanges checklist changes while both devices have the same handbook. Messages are ordered, so
 * a change belongs to the handbook that its sender announced last. Each announcement of a
 * matching handbook makes both sides send a snapshot of all their changes.
 */
export function createChecklistSync(session, { dispatch, getState, sendChanges }) {
  // A handbook is undefined until it is known, and null on a device that has none.
  let local = { revision: 0, handbook: undefined };
  let remote = { revision: 0, handbook: undefined };
  let sectionIds = [];
  let hasSnapshot = false;

  const areHandbooksKnown = () => local.handbook !== undefined && remote.handbook !== undefined;
  const doHandbooksMatch = () => !findHandbookDifference(local.handbook, remote.handbook);

  function sendEncodedChanges(changes) {
    const encodedChanges = changes.map((change) => encodeChange(change, sectionIds));
    sendChanges('checklist', encodedChanges);
  }

  function sendSnapshot() {
    if (!doHandbooksMatch()) return;
    sendEncodedChanges(listChanges(selectChecklistChanges(getState())));
    session.send({ type: 'snapshotEnd', revision: remote.revision });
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

    /** Stops the exchange on both devices, then announces the handbook once it has been read. */
    async announceHandbook() {
      const revision = local.revision + 1;
      local = { revision, handbook: undefined };
      hasSnapshot = false;
      // Otherwise the peer would take the acknowledgement of a discarded change for its delivery.
      session.send({ type: 'handbook', ...local });

      const description = await dispatch(describeHandbook());
      if (local.revision !== revision) return;
      local = { revision, handbook: description.handbook };
      sectionIds = description.sectionIds;
      session.send({ type: 'handbook', ...local });
      sendSnapshot();
    },

    sendChange(change) {
      if (doHandbooksMatch()) sendEncodedChanges([change]);
    },

    handleHandbook({ revision, handbook }) {
      remote = { revision, handbook };
      hasSnapshot = false;
      sendSnapshot();
    },

    handleChanges(changes) {
      if (!doHandbooksMatch()) return;
      if (changes.some(({ sectionIndex }) => sectionIndex >= sectionIds.length)) {
        session.close();
        return;
      }
      const isSnapshot = !hasSnapshot;
      for (const change of changes) {
        dispatch(mergeChecklistChange(decodeChange(change, sectionIds), { isSnapshot }));
      }
    },

    // Parts of a snapshot for an earlier revision may have been discarded.
    handleSnapshotEnd({ revision }) {
      hasSnapshot = revision === local.revision;
    },
  };
}
