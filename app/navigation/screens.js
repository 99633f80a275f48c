import { ChecklistsScreen } from '../checklists/ChecklistsScreen.js';
import { EmergencyScreen } from '../emergency/EmergencyScreen.js';
import { AircraftPickerScreen } from '../packages/AircraftPickerScreen.js';
import { PackagesScreen } from '../packages/PackagesScreen.js';
import { CategoriesScreen } from '../procedures/CategoriesScreen.js';
import { CategoryScreen } from '../procedures/CategoryScreen.js';
import { DocumentScreen } from '../procedures/DocumentScreen.js';
import { ManualScreen } from '../procedures/ManualScreen.js';
import { SearchScreen } from '../search/SearchScreen.js';
import { SettingsScreen } from '../settings/SettingsScreen.js';
import { TabOrderScreen } from '../settings/TabOrderScreen.js';

const TAB_SCREENS = {
  EMR: EmergencyScreen,
  CKL: ChecklistsScreen,
  SOP: ManualScreen,
  OEB: ManualScreen,
  SET: SettingsScreen,
};

/** ABN, OPS and the airline's custom tabs share one screen. */
export const getTabScreen = (tabId) => TAB_SCREENS[tabId] ?? CategoriesScreen;

/** Screens that `navigation.navigate(name)` opens within the current tab. */
export const DETAIL_SCREENS = {
  AircraftPicker: AircraftPickerScreen,
  Category: CategoryScreen,
  Document: DocumentScreen,
  Packages: PackagesScreen,
  Search: SearchScreen,
  TabOrder: TabOrderScreen,
};
