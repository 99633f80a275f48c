import { initializeApp } from 'firebase/app';
import { getFunctions, httpsCallable } from 'firebase/functions';

/** The publisher's project is a Firebase app of its own, which no airline address can replace. */
export const getPublisherFunctions = (projectId) =>
  getFunctions(initializeApp({ projectId }, 'publisher'));

export const getPublisherFunction = (projectId, functionName, timeoutMs) =>
  httpsCallable(getPublisherFunctions(projectId), functionName, { timeout: timeoutMs });
