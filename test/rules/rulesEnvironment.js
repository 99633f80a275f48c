import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulators/emulatorConfig.js';

let environment;

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    // A separate project, because every test clears its data.
    projectId: 'demo-crosscheck-rules',
    firestore: {
      host: LOOPBACK_HOST,
      port: EMULATOR_PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

const CLAIMS_BY_USER_ID = {
  owner: { airlineId: 'north' },
  colleague: { airlineId: 'north' },
  otherAirlineMember: { airlineId: 'south' },
  userWithoutAirline: {},
};

/** Returns Firestore as a key of CLAIMS_BY_USER_ID sees it, or as "signedOutUser" does. */
export function getFirestoreAs(userId, claims = CLAIMS_BY_USER_ID[userId]) {
  const context =
    userId === 'signedOutUser'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(userId, claims);
  return context.firestore();
}

export const seedDocument = (path, fields) =>
  environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), fields),
  );
