import { createMigrate } from 'redux-persist';

export const STORED_STATE_VERSION = 1;

export const PERSISTED_SLICE_NAMES = [
  'altitude',
  'checklist',
  'crewRest',
  'currentSteps',
  'duty',
  'holdover',
  'packages',
  'peers',
  'server',
  'settings',
  'versions',
];

/** Each entry upgrades the stored state to the version that is its key. */
const MIGRATIONS = {};

export const migrateStoredState = createMigrate(MIGRATIONS);
