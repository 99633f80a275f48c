import { dutySchema } from '../domain/ftl/dutySchema.js';
import { dayTotalSchema, dutySettingsSchema } from '../domain/ftl/rosterSchemas.js';
import { logEntrySchema } from '../domain/holdover/deicingLog.js';
import { importSettingsSchema, rosteredDutySchema } from '../domain/roster/importSchemas.js';
import { altitudeSchema, migrateAltitude } from './altitude/altitudeSlice.js';
import { coldCorrectionSchema } from './altitude/coldCorrectionSlice.js';
import { savedApproachesSchema } from './altitude/savedApproachesSlice.js';
import { checklistSchema } from './checklist/checklistSlice.js';
import { migrateChecklist } from './checklist/fromFormat1.js';
import { crewRestSchema } from './crewRest/crewRestSlice.js';
import {
  migrateCrewRest,
  migrateDayTotals,
  migrateDuties,
  migrateDutySettings,
} from './ftl/fromFormat1.js';
import { holdoverSchema } from './holdover/holdoverSlice.js';
import { packagesSchema } from './packages/packagesSlice.js';
import { pairingSchema } from './pairing/pairingSlice.js';
import { damagedDataSchema } from './persistence/damagedDataSlice.js';
import { sectorLogSchema } from './procedures/sectorLogSlice.js';
import { recentDocumentsSchema } from './search/recentDocumentsSlice.js';
import { migratePackages, migrateServer } from './server/fromFormat1.js';
import { serverSchema } from './server/serverSlice.js';
import { settingsSchema } from './settings/settingsSlice.js';
import { offersSchema } from './share/offersSlice.js';
import { migrateVersions } from './versions/fromFormat1.js';
import { versionsSchema } from './versions/versionsSlice.js';

/**
 * The slices that are stored, by name.
 *
 * - `schema` gives the slice's shape and defaults. A slice that grows for years has `entitySchema`
 *   instead: its state is `{ [key]: entities[] }`, and each key, such as a month, has its own file.
 * - `feature` names the slice to the user when it is damaged.
 * - `usesPreviousSave` makes a damaged slice fall back to its previous save before its defaults. It
 *   is off where an outdated value could pass for a current one, as a check or a timer would.
 * - `fromFormat1` returns the slice for the whole state of format 1.
 */
export const STORED_SLICES = {
  altitude: {
    schema: altitudeSchema,
    feature: 'altitude',
    fromFormat1: migrateAltitude,
  },
  checklist: {
    schema: checklistSchema,
    feature: 'checklist',
    fromFormat1: migrateChecklist,
  },
  coldCorrection: {
    schema: coldCorrectionSchema,
    feature: 'altitude',
  },
  crewRest: {
    schema: crewRestSchema,
    feature: 'ftl',
    usesPreviousSave: true,
    fromFormat1: migrateCrewRest,
  },
  damagedData: {
    schema: damagedDataSchema,
    feature: 'settings',
    usesPreviousSave: true,
  },
  dayTotals: {
    entitySchema: dayTotalSchema,
    feature: 'ftl',
    usesPreviousSave: true,
    fromFormat1: migrateDayTotals,
  },
  duties: {
    entitySchema: dutySchema,
    feature: 'ftl',
    usesPreviousSave: true,
    fromFormat1: migrateDuties,
  },
  dutySettings: {
    schema: dutySettingsSchema,
    feature: 'ftl',
    usesPreviousSave: true,
    fromFormat1: migrateDutySettings,
  },
  deicingLog: {
    entitySchema: logEntrySchema,
    feature: 'holdover',
    usesPreviousSave: true,
  },
  holdover: {
    schema: holdoverSchema,
    feature: 'holdover',
    fromFormat1: ({ holdover: { notificationProblem, ...holdover } }) => holdover,
  },
  importSettings: {
    schema: importSettingsSchema,
    feature: 'settings',
    usesPreviousSave: true,
  },
  offers: {
    schema: offersSchema,
    feature: 'share',
  },
  packages: {
    schema: packagesSchema,
    feature: 'packages',
    usesPreviousSave: true,
    fromFormat1: migratePackages,
  },
  pairing: {
    schema: pairingSchema,
    feature: 'pairing',
    usesPreviousSave: true,
    fromFormat1: ({ peers: { receivedItemIds, ...pairing } }) => pairing,
  },
  recentDocuments: {
    schema: recentDocumentsSchema,
    feature: 'settings',
    usesPreviousSave: true,
  },
  rosteredDuties: {
    entitySchema: rosteredDutySchema,
    feature: 'ftl',
  },
  savedApproaches: {
    schema: savedApproachesSchema,
    feature: 'altitude',
    usesPreviousSave: true,
  },
  sectorLog: {
    schema: sectorLogSchema,
    feature: 'checklist',
  },
  server: {
    schema: serverSchema,
    feature: 'server',
    usesPreviousSave: true,
    fromFormat1: migrateServer,
  },
  settings: {
    schema: settingsSchema,
    feature: 'settings',
    usesPreviousSave: true,
    fromFormat1: (state) => state.settings,
  },
  versions: {
    schema: versionsSchema,
    feature: 'versions',
    usesPreviousSave: true,
    fromFormat1: migrateVersions,
  },
};
