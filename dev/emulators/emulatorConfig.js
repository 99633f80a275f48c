import firebaseConfig from '../../firebase.emulators.json' with { type: 'json' };

// The "demo-" prefix keeps the Firebase CLI and SDKs from contacting a real project.
export const EMULATOR_PROJECT_ID = 'demo-crosscheck';
export const LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  fileHost: 5080,
};

export const SAMPLE_AIRLINE_ID = 'sample-air';
