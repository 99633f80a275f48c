import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { arrangeTabs } from '../domain/tabs/arrangeTabs.js';
import { selectCustomTabs } from '../store/packages/packagesSlice.js';
import { selectSettings } from '../store/settings/settingsSlice.js';
import { useIsTablet } from './useIsTablet.js';

/** Returns `{ allTabs, barTabs, overflowTabs }` for this device, package and settings. */
export function useTabs() {
  const customTabs = useSelector(selectCustomTabs);
  const tabOrder = useSelector((state) => selectSettings(state).tabOrder);
  const hiddenTabs = useSelector((state) => selectSettings(state).hiddenTabs);
  const isTablet = useIsTablet();
  return useMemo(
    () => arrangeTabs({ customTabs, tabOrder, hiddenTabs, isTablet }),
    [customTabs, tabOrder, hiddenTabs, isTablet],
  );
}
