import { readRequiredText, rejectValue } from '../xml/attributes.js';

const STANDARD_TAB_IDS = ['EMR', 'ABN', 'OPS', 'CKL', 'SOP', 'OEB'];
const RESERVED_TAB_IDS = ['ALT', 'FTL', 'HOT', 'VER', 'SET'];

export const isCustomTab = (tabId) => !STANDARD_TAB_IDS.includes(tabId);

export function readTabId(element, name) {
  const tabId = readRequiredText(element, name)?.toUpperCase() ?? null;
  return RESERVED_TAB_IDS.includes(tabId) ? rejectValue(element, name, 'reservedTab') : tabId;
}
