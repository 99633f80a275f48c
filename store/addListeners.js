import { addCrewRestListeners } from './crewRest/crewRestListeners.js';
import { addEntitlementListeners } from './entitlement/entitlementListeners.js';
import { addDutyListeners } from './ftl/dutyListeners.js';
import { addHandbookCacheListeners } from './handbook/handbookCacheListeners.js';
import { addHandbookListeners } from './handbook/handbookListeners.js';
import { addHoldoverListeners } from './holdover/holdoverListeners.js';
import { addPeerListeners } from './peers/peerListeners.js';
import { addPersistenceListeners } from './persistence/persistenceListeners.js';
import { addServerListeners } from './server/serverListeners.js';
import { addVersionListeners } from './versions/versionListeners.js';

export function addListeners(startListening) {
  addHandbookListeners(startListening);
  addPersistenceListeners(startListening);
  addCrewRestListeners(startListening);
  addDutyListeners(startListening);
  addEntitlementListeners(startListening);
  addHandbookCacheListeners(startListening);
  addHoldoverListeners(startListening);
  addPeerListeners(startListening);
  addServerListeners(startListening);
  addVersionListeners(startListening);
}
