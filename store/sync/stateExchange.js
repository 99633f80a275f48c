import { findHandbookDifference } from '../../domain/sync/compareHandbooks.js';
import { describeHandbook } from './syncThunks.js';
import { SYNC_TOPICS } from './syncTopics.js';
import { createTopicExchange } from './topicExchange.js';

/**
 * Exchanges every topic that the two handbooks allow. Messages are ordered, so an entry belongs to
 * the handbook that its sender announced last. After each announcement both sides send a snapshot,
 * which is applied only when it is complete.
 */
export function createStateExchange(link) {
  const { session, store } = link;
  // A handbook is undefined until it is known, and null on a device that has none.
  let local = { revision: 0, handbook: undefined };
  let remote = { revision: 0, handbook: undefined };
  let documentIds = [];
  let exchanges = new Map();
  // Null once the peer's snapshot has been applied.
  let snapshotMessages = [];
  let isReviewing = false;
  let isPeerReviewing = false;

  const areHandbooksKnown = () => local.handbook !== undefined && remote.handbook !== undefined;
  const doHandbooksDiffer = () =>
    areHandbooksKnown() && findHandbookDifference(local.handbook, remote.handbook) !== null;
  const listHeldEntries = () => [...exchanges.values()].flatMap((topic) => topic.getHeldEntries());

  function sendNewEntries() {
    exchanges.forEach((exchange) => exchange.sendNewEntries());
    const hasHeldEntries = listHeldEntries().length > 0;
    if (hasHeldEntries === isReviewing) return;
    isReviewing = hasHeldEntries;
    session.sendMessage({ type: 'review', isPending: isReviewing });
  }

  function restartExchanges() {
    exchanges = new Map();
    snapshotMessages = [];
    if (!areHandbooksKnown()) return;
    for (const [name, topic] of Object.entries(SYNC_TOPICS)) {
      if (topic.needsHandbook && doHandbooksDiffer()) continue;
      exchanges.set(name, createTopicExchange(name, topic, { ...link, documentIds }));
    }
    sendNewEntries();
    session.sendMessage({ type: 'snapshotEnd', revision: remote.revision });
  }

  function getTopicStatus(name) {
    if (areHandbooksKnown() && !exchanges.has(name)) return 'paused';
    if (SYNC_TOPICS[name].needsReview && (isReviewing || isPeerReviewing)) return 'review';
    // "synced" needs the other device's full state here, and every entry from here applied there.
    return !snapshotMessages && session.isDelivered() ? 'synced' : 'syncing';
  }

  const messageHandlers = {
    handbook({ revision, handbook }) {
      remote = { revision, handbook };
      restartExchanges();
    },
    entries(message) {
      if (snapshotMessages) snapshotMessages.push(message);
      else exchanges.get(message.topic)?.receiveEntries(message.entries, { isSnapshot: false });
    },
    snapshotEnd({ revision }) {
      const messages = snapshotMessages.splice(0);
      // A snapshot for an earlier revision was made for another handbook.
      if (revision !== local.revision) return;
      snapshotMessages = null;
      for (const [name, exchange] of exchanges) {
        const entries = messages.flatMap((message) =>
          message.topic === name ? message.entries : [],
        );
        exchange.receiveEntries(entries, { isSnapshot: true });
      }
    },
    review({ isPending }) {
      isPeerReviewing = isPending;
    },
  };

  return {
    getTopicStatus,
    sendNewEntries,
    handleMessage: (message) => messageHandlers[message.type]?.(message),

    /** Stops the exchange on both devices, then announces the handbook once it has been read. */
    async announceHandbook() {
      const revision = local.revision + 1;
      local = { revision, handbook: undefined };
      restartExchanges();
      // Otherwise the peer would take the acknowledgement of a discarded entry for its delivery.
      if (revision > 1) session.sendMessage({ type: 'handbook', ...local });

      const description = await store.dispatch(describeHandbook());
      if (local.revision !== revision) return;
      local = { revision, handbook: description.handbook };
      documentIds = description.documentIds;
      session.sendMessage({ type: 'handbook', ...local });
      restartExchanges();
    },

    getDetails: () => ({
      pause: doHandbooksDiffer()
        ? {
            code: 'differentHandbooks',
            localHandbook: local.handbook,
            remoteHandbook: remote.handbook,
          }
        : null,
      heldEntries: listHeldEntries(),
      isPeerReviewing,
    }),
  };
}
