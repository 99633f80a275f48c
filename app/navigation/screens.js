import { AltitudeScreen } from '../altitude/AltitudeScreen.js';
import { ChecklistsScreen } from '../checklist/ChecklistsScreen.js';
import { ConversionScreen } from '../conversion/ConversionScreen.js';
import { CrewRestScreen } from '../crewRest/CrewRestScreen.js';
import { EmergencyScreen } from '../emergency/EmergencyScreen.js';
import { HoldoverTab } from '../entitlement/HoldoverTab.js';
import { DutyScreen } from '../ftl/DutyScreen.js';
import { DutyTotalsScreen } from '../ftl/totals/DutyTotalsScreen.js';
import { DeicingLogScreen } from '../holdover/log/DeicingLogScreen.js';
import { AircraftPickerScreen } from '../packages/AircraftPickerScreen.js';
import { PackagesScreen } from '../packages/PackagesScreen.js';
import { PairingScreen } from '../pairing/PairingScreen.js';
import { CategoriesScreen } from '../procedures/CategoriesScreen.js';
import { CategoryScreen } from '../procedures/CategoryScreen.js';
import { DocumentScreen } from '../procedures/DocumentScreen.js';
import { ManualScreen } from '../procedures/ManualScreen.js';
import { SectorLogScreen } from '../procedures/sectorLog/SectorLogScreen.js';
import { WhatChangedScreen } from '../revisions/WhatChangedScreen.js';
import { RosterImportScreen } from '../roster/RosterImportScreen.js';
import { SearchScreen } from '../search/SearchScreen.js';
import { ServerScreen } from '../server/ServerScreen.js';
import { ErrorLogScreen } from '../settings/ErrorLogScreen.js';
import { SettingsScreen } from '../settings/SettingsScreen.js';
import { TabOrderScreen } from '../settings/TabOrderScreen.js';
import { VersionRecordScreen } from '../versions/VersionRecordScreen.js';
import { VersionsScreen } from '../versions/VersionsScreen.js';

// Inside a function, a screen's module is not evaluated until the screen first opens.
const TAB_SCREENS = {
  EMR: () => EmergencyScreen,
  CKL: () => ChecklistsScreen,
  SOP: () => ManualScreen,
  OEB: () => ManualScreen,
  ALT: () => AltitudeScreen,
  FTL: () => DutyScreen,
  HOT: () => HoldoverTab,
  VER: () => VersionsScreen,
  SET: () => SettingsScreen,
};

/** ABN, OPS and the airline's custom tabs share one screen. */
export const getTabScreen = (tabId) => TAB_SCREENS[tabId]?.() ?? CategoriesScreen;

/** Screens that `navigation.navigate(name)` opens within the current tab. */
export const DETAIL_SCREENS = {
  AircraftPicker: () => AircraftPickerScreen,
  Category: () => CategoryScreen,
  Conversion: () => ConversionScreen,
  CrewRest: () => CrewRestScreen,
  DeicingLog: () => DeicingLogScreen,
  Document: () => DocumentScreen,
  DutyTotals: () => DutyTotalsScreen,
  ErrorLog: () => ErrorLogScreen,
  Packages: () => PackagesScreen,
  Pairing: () => PairingScreen,
  RosterImport: () => RosterImportScreen,
  Search: () => SearchScreen,
  SectorLog: () => SectorLogScreen,
  Server: () => ServerScreen,
  TabOrder: () => TabOrderScreen,
  VersionRecord: () => VersionRecordScreen,
  WhatChanged: () => WhatChangedScreen,
};
