import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc } from 'firebase/firestore';
import {
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  LOOPBACK_HOST,
} from '../../dev/emulators/emulatorConfig.js';

/** Merges `fields` into a document without any validation, as the Firebase console does. */
export async function writeServerDocument(path, fields) {
  const environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: EMULATOR_PORTS.firestore },
  });
  await environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), fields, { merge: true }),
  );
  await environment.cleanup();
}
