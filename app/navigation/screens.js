import { createLazyComponent } from '../../components/createLazyComponent.js';
import { ChecklistsScreen } from '../checklist/ChecklistsScreen.js';
import { EmergencyScreen } from '../emergency/EmergencyScreen.js';
import { AircraftPickerScreen } from '../packages/AircraftPickerScreen.js';
import { PackagesScreen } from '../packages/PackagesScreen.js';
import { PairingScreen } from '../pairing/PairingScreen.js';
import { CategoriesScreen } from '../procedures/CategoriesScreen.js';
import { CategoryScreen } from '../procedures/CategoryScreen.js';
import { DocumentScreen } from '../procedures/DocumentScreen.js';
import { ManualScreen } from '../procedures/ManualScreen.js';
import { ErrorLogScreen } from '../settings/ErrorLogScreen.js';
import { TabOrderScreen } from '../settings/TabOrderScreen.js';

const TAB_SCREENS = {
  EMR: EmergencyScreen,
  CKL: ChecklistsScreen,
  SOP: ManualScreen,
  OEB: ManualScreen,
  ALT: createLazyComponent(() => require('../altitude/AltitudeScreen.js').AltitudeScreen),
  FTL: createLazyComponent(() => require('../ftl/DutyScreen.js').DutyScreen),
  HOT: createLazyComponent(() => require('../entitlement/HoldoverTab.js').HoldoverTab),
  VER: createLazyComponent(() => require('../versions/VersionsScreen.js').VersionsScreen),
  SET: createLazyComponent(() => require('../settings/SettingsScreen.js').SettingsScreen),
};

/** ABN, OPS and the airline's custom tabs share one screen. */
export const getTabScreen = (tabId) => TAB_SCREENS[tabId] ?? CategoriesScreen;

/** Screens that `navigation.navigate(name)` opens within the current tab. */
export const DETAIL_SCREENS = {
  AircraftPicker: AircraftPickerScreen,
  Category: CategoryScreen,
  Conversion: createLazyComponent(
    () => require('../conversion/ConversionScreen.js').ConversionScreen,
  ),
  DeicingLog: createLazyComponent(
    () => require('../holdover/log/DeicingLogScreen.js').DeicingLogScreen,
  ),
  Document: DocumentScreen,
  ErrorLog: ErrorLogScreen,
  Packages: PackagesScreen,
  Search: createLazyComponent(() => require('../search/SearchScreen.js').SearchScreen),
  TabOrder: TabOrderScreen,
  CrewRest: createLazyComponent(() => require('../crewRest/CrewRestScreen.js').CrewRestScreen),
  DutyTotals: createLazyComponent(
    () => require('../ftl/totals/DutyTotalsScreen.js').DutyTotalsScreen,
  ),
  Pairing: PairingScreen,
  RosterImport: createLazyComponent(
    () => require('../roster/RosterImportScreen.js').RosterImportScreen,
  ),
  SectorLog: createLazyComponent(
    () => require('../procedures/sectorLog/SectorLogScreen.js').SectorLogScreen,
  ),
  Server: createLazyComponent(() => require('../server/ServerScreen.js').ServerScreen),
  VersionRecord: createLazyComponent(
    () => require('../versions/VersionRecordScreen.js').VersionRecordScreen,
  ),
  WhatChanged: createLazyComponent(
    () => require('../revisions/WhatChangedScreen.js').WhatChangedScreen,
  ),
};
