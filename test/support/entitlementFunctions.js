import { deleteApp, getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulators/emulatorConfig.js';
import { createEntitlementFunctions } from '../../functions/entitlement/createEntitlementFunctions.js';

/**
 * Creates the entitlement functions in this process, on the emulators' project `projectId`.
 * Each test starts without entitlements.
 */
export function setUpEntitlementFunctions({ projectId, purchaseVerifier }) {
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const firestore = getFirestore(initializeApp({ projectId }));
  const entitlements = firestore.collection('entitlements');

  beforeEach(() => firestore.recursiveDelete(entitlements));
  afterAll(() => Promise.all(getApps().map(deleteApp)));

  return {
    functions: createEntitlementFunctions({ firestore, purchaseVerifier }),
    async readEntitlements() {
      const { docs } = await entitlements.get();
      return docs.map((snapshot) => ({ id: snapshot.id, status: snapshot.get('status') }));
    },
  };
}
