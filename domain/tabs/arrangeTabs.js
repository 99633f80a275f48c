import {
  BUILT_IN_TABS,
  CUSTOM_TAB_ICON,
  DEFAULT_PHONE_TAB_IDS,
  MAX_PHONE_TAB_COUNT,
  MAX_TABLET_TAB_COUNT,
  PINNED_TAB_IDS,
} from '../../constants/tabs.js';

export const isPinnedTab = (tab) => PINNED_TAB_IDS.includes(tab.id);

export const getMaxTabCount = (isTablet) => (isTablet ? MAX_TABLET_TAB_COUNT : MAX_PHONE_TAB_COUNT);

function sortTabs(customTabs, orderedTabIds) {
  const tabs = BUILT_IN_TABS.toSpliced(
    -1,
    0,
    ...customTabs.map((tab) => ({ ...tab, icon: CUSTOM_TAB_ICON })),
  );
  const orderedTabs = orderedTabIds.flatMap((tabId) => tabs.filter((tab) => tab.id === tabId));
  return [...orderedTabs, ...tabs.filter((tab) => !orderedTabs.includes(tab))];
}

/** Orders all tabs and divides them between the tab bar and the overflow menu. */
export function arrangeTabs({ customTabs, tabOrder, hiddenTabs, isTablet }) {
  const defaultOrder = isTablet ? [] : DEFAULT_PHONE_TAB_IDS;
  const allTabs = sortTabs(customTabs, tabOrder.length > 0 ? tabOrder : defaultOrder);
  const unpinnedBarTabs = allTabs
    .filter((tab) => !isPinnedTab(tab) && !hiddenTabs.includes(tab.id))
    .slice(0, getMaxTabCount(isTablet) - PINNED_TAB_IDS.length);
  const isInBar = (tab) => isPinnedTab(tab) || unpinnedBarTabs.includes(tab);

  return {
    allTabs,
    barTabs: allTabs.filter(isInBar),
    overflowTabs: allTabs.filter((tab) => !isInBar(tab)),
  };
}
