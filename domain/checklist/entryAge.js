import { HOUR_MS } from '../time/units.js';

/** A check, CG or step mark older than this belongs to an earlier flight. */
export const MAX_ENTRY_AGE_MS = 12 * HOUR_MS;
