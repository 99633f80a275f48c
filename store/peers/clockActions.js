import { createAction } from '@reduxjs/toolkit';

/**
 * Dispatched with the current time when a stored stamp is far in the future. Such a stamp would
 * outrank every later change, so each slice that holds one discards it.
 */
export const clockSetBack = createAction('peers/clockSetBack');
