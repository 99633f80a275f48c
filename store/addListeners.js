import { addCrewRestListeners } from './crewRest/crewRestListeners.js';
import { addEntitlementListeners } from './entitlement/entitlementListeners.js';
import { addDutyListeners } from './ftl/dutyListeners.js';
import { addHandbookCacheListeners } from './handbook/handbookCacheListeners.js';
import { addHoldoverListeners } from './holdover/holdoverListeners.js';
import { addPairingListeners } from './pairing/pairingListeners.js';
import { addPersistenceListeners } from './persistence/persistenceListeners.js';
import { addProcedureListeners } from './procedures/procedureListeners.js';
import { addTimerListeners } from './procedures/timerListeners.js';
import { addRosterListeners } from './roster/rosterListeners.js';
import { addServerListeners } from './server/serverListeners.js';
import { addSyncListeners } from './sync/syncListeners.js';
import { addVersionListeners } from './versions/versionListeners.js';

export function addListeners(startListening) {
  addProcedureListeners(startListening);
  addTimerListeners(startListening);
  addPersistenceListeners(startListening);
  addCrewRestListeners(startListening);
  addDutyListeners(startListening);
  addEntitlementListeners(startListening);
  addHandbookCacheListeners(startListening);
  addHoldoverListeners(startListening);
  addPairingListeners(startListening);
  addSyncListeners(startListening);
  addRosterListeners(startListening);
  addServerListeners(startListening);
  addVersionListeners(startListening);
}
