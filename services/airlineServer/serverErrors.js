import { FirebaseError } from 'firebase/app';
import { FailureError } from '../../domain/failure.js';

const CODES_BY_FIREBASE_CODE = {
  'auth/network-request-failed': 'unreachable',
  'auth/internal-error': 'unreachable',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/invalid-email': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/invalid-refresh-token': 'signInRequired',
  'auth/invalid-user-token': 'signInRequired',
  'auth/user-token-expired': 'signInRequired',
  // A network failure is "internal" in the Functions SDK and "unknown" in the Firestore SDK.
  'functions/internal': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unavailable': 'unreachable',
  'deadline-exceeded': 'unreachable',
  internal: 'unreachable',
  unavailable: 'unreachable',
  unknown: 'unreachable',
};

/** Rethrows an error of the Firebase SDK as a FailureError, and any other error unchanged. */
export function rethrowFirebaseError(error) {
  if (!(error instanceof FirebaseError)) throw error;
  throw new FailureError(CODES_BY_FIREBASE_CODE[error.code] ?? 'refused', { cause: error });
}
