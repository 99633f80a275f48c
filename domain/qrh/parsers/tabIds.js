import { TOOL_TAB_IDS } from '../../../constants/tabs.js';
import { readRequiredText, rejectValue } from '../xml/attributes.js';

const STANDARD_TAB_IDS = ['EMR', 'ABN', 'OPS', 'CKL', 'SOP', 'OEB'];

export const isCustomTab = (tabId) => !STANDARD_TAB_IDS.includes(tabId);

export function readTabId(element, name) {
  const tabId = readRequiredText(element, name)?.toUpperCase() ?? null;
  return TOOL_TAB_IDS.includes(tabId) ? rejectValue(element, name, 'reservedTab') : tabId;
}
