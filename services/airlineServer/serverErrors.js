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
  'resource-exhausted': 'unreachable',
  internal: 'unreachable',
  unavailable: 'unreachable',
  unknown: 'unreachable',
};

// Auth turns the text of an error that it does not know into a code.
const AUTH_OUTAGE_PATTERN = /^auth\/.*(unavailable|internal|backend|quota)/;

// Google's front end sends these for a function that is not deployed or not public.
const BLOCKED_FUNCTION_CODES = [
  'functions/not-found',
  'functions/permission-denied',
  'functions/unauthenticated',
];

/** Rethrows an error of the Firebase SDK as a FailureError, and any other error unchanged. */
export function rethrowFirebaseError(error) {
  if (error.name !== 'FirebaseError') throw error;
  const defaultCode = AUTH_OUTAGE_PATTERN.test(error.code) ? 'unreachable' : 'refused';
  throw new FailureError(CODES_BY_FIREBASE_CODE[error.code] ?? defaultCode, { cause: error });
}

/** A refusal by getPackageDownloadUrl itself has `details`. */
export function rethrowDownloadUrlError(cause) {
  if (cause.details?.reason === 'notListed') throw new FailureError('listingRemoved', { cause });
  const isBlocked = !cause.details && BLOCKED_FUNCTION_CODES.includes(cause.code);
  throw isBlocked ? new FailureError('downloadServiceBlocked', { cause }) : cause;
}
