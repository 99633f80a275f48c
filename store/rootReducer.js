import { combineSlices } from '@reduxjs/toolkit';
import { altitudeSlice } from './altitude/altitudeSlice.js';
import { coldCorrectionSlice } from './altitude/coldCorrectionSlice.js';
import { savedApproachesSlice } from './altitude/savedApproachesSlice.js';
import { checklistSlice } from './checklist/checklistSlice.js';
import { startedDocumentsSlice } from './checklist/startedDocumentsSlice.js';
import { alarmStatusSlice } from './crewRest/alarmStatusSlice.js';
import { crewRestSlice } from './crewRest/crewRestSlice.js';
import { entitlementSlice } from './entitlement/entitlementSlice.js';
import { dayTotalsSlice } from './ftl/dayTotalsSlice.js';
import { dutiesSlice } from './ftl/dutiesSlice.js';
import { dutySettingsSlice } from './ftl/dutySettingsSlice.js';
import { dutyViewSlice } from './ftl/dutyViewSlice.js';
import { handbookApi } from './handbook/handbookApi.js';
import { deicingLogSlice } from './holdover/deicingLogSlice.js';
import { holdoverSlice } from './holdover/holdoverSlice.js';
import { holdoverStatusSlice } from './holdover/holdoverStatusSlice.js';
import { noticeSlice } from './notices/noticeSlice.js';
import { packagesSlice } from './packages/packagesSlice.js';
import { pairingSlice } from './pairing/pairingSlice.js';
import { radioSlice } from './pairing/radioSlice.js';
import { damagedDataSlice } from './persistence/damagedDataSlice.js';
import { persistenceSlice } from './persistence/persistenceSlice.js';
import { openProcedureSlice } from './procedures/openProcedureSlice.js';
import { sectorLogSlice } from './procedures/sectorLogSlice.js';
import { timerAlertsSlice } from './procedures/timerAlertsSlice.js';
import { requestsSlice } from './requests/requestsSlice.js';
import { importSettingsSlice } from './roster/importSettingsSlice.js';
import { rosteredDutiesSlice } from './roster/rosteredDutiesSlice.js';
import { recentDocumentsSlice } from './search/recentDocumentsSlice.js';
import { serverSlice } from './server/serverSlice.js';
import { settingsSlice } from './settings/settingsSlice.js';
import { offersSlice } from './share/offersSlice.js';
import { shareSlice } from './share/shareSlice.js';
import { syncSlice } from './sync/syncSlice.js';
import { versionsSlice } from './versions/versionsSlice.js';

export const rootReducer = combineSlices(
  alarmStatusSlice,
  altitudeSlice,
  checklistSlice,
  coldCorrectionSlice,
  crewRestSlice,
  damagedDataSlice,
  dayTotalsSlice,
  dutiesSlice,
  dutySettingsSlice,
  dutyViewSlice,
  entitlementSlice,
  handbookApi,
  deicingLogSlice,
  holdoverSlice,
  holdoverStatusSlice,
  importSettingsSlice,
  noticeSlice,
  offersSlice,
  openProcedureSlice,
  packagesSlice,
  pairingSlice,
  persistenceSlice,
  radioSlice,
  recentDocumentsSlice,
  requestsSlice,
  rosteredDutiesSlice,
  savedApproachesSlice,
  sectorLogSlice,
  serverSlice,
  settingsSlice,
  shareSlice,
  startedDocumentsSlice,
  syncSlice,
  timerAlertsSlice,
  versionsSlice,
);
