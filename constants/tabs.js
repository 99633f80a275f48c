/** Built-in tabs in their default tablet order. `icon` names an Ionicon with an outline form. */
export const BUILT_IN_TABS = [
  { id: 'EMR', title: 'Emergency', icon: 'warning' },
  { id: 'ABN', title: 'Abnormal procedures', icon: 'alert-circle' },
  { id: 'OPS', title: 'Operational data', icon: 'speedometer' },
  { id: 'CKL', title: 'Checklists', icon: 'checkbox' },
  { id: 'SOP', title: 'Standard procedures', icon: 'book' },
  { id: 'OEB', title: 'Engineering bulletins', icon: 'document-text' },
  { id: 'ALT', title: 'Altitude', icon: 'layers' },
  { id: 'FTL', title: 'Flight duty', icon: 'time' },
  { id: 'HOT', title: 'Holdover', icon: 'snow' },
  { id: 'VER', title: 'Versions', icon: 'apps' },
  { id: 'SET', title: 'Settings', icon: 'settings' },
];

export const CUSTOM_TAB_ICON = 'bookmarks';
export const DEFAULT_PHONE_TAB_IDS = ['EMR', 'ABN', 'CKL', 'FTL', 'HOT'];

/** Tabs that show no documents of the handbook. */
export const TOOL_TAB_IDS = ['ALT', 'FTL', 'HOT', 'VER', 'SET'];

/** Tabs that cannot be hidden or overflow. */
export const PINNED_TAB_IDS = ['EMR', 'SET'];

export const MAX_PHONE_TAB_COUNT = 6;
export const MAX_TABLET_TAB_COUNT = 11;

export const PROCEDURE_TAB_IDS = ['EMR', 'ABN'];
