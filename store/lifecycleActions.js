import { createAction, isAnyOf } from '@reduxjs/toolkit';

/** Precedes appLaunched. The payload lists each `feature` of storedSlices.js that has lost data. */
export const storedDataDamaged = createAction('lifecycle/storedDataDamaged');

/** Dispatched once, after the stored state has been loaded. */
export const appLaunched = createAction('lifecycle/appLaunched');
export const appForegrounded = createAction('lifecycle/appForegrounded');
export const appBackgrounded = createAction('lifecycle/appBackgrounded');

/** Dispatched when the root component unmounts. Listeners release their subscriptions on it. */
export const appClosed = createAction('lifecycle/appClosed');

export const isAppActivated = isAnyOf(appLaunched, appForegrounded);

/**
 * Dispatched with the current time when a synced entry is far in the future. It would outrank every
 * later one, so its slice discards or backdates it.
 */
export const clockSetBack = createAction('lifecycle/clockSetBack');
