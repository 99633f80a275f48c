import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { SheetRows } from '../../components/RowGroup.js';
import { SectionLabel } from '../../components/SectionLabel.js';
import { Sheet } from '../../components/Sheet.js';
import { useTabs } from '../../hooks/useTabs.js';
import { selectSettings } from '../../store/settings/settingsSlice.js';
import { TabLinkRow } from './TabLinkRow.js';

export function OverflowTabsSheet({ onSelectTab, onClose }) {
  const { overflowTabs } = useTabs();
  const hiddenTabIds = useSelector((state) => selectSettings(state).hiddenTabs);
  const enabledTabs = overflowTabs.filter(({ id }) => !hiddenTabIds.includes(id));
  const hiddenTabs = overflowTabs.filter(({ id }) => hiddenTabIds.includes(id));
  const renderTab = (tab) => (
    <TabLinkRow key={tab.id} tab={tab} onPress={() => onSelectTab(tab.id)} />
  );

  return (
    <Sheet title="More tabs" onClose={onClose}>
      {overflowTabs.length === 0 && (
        <AppText color="textSecondary">Every tab is already in the bar.</AppText>
      )}
      {enabledTabs.length > 0 && (
        <View aria-label="Enabled tabs">
          <SheetRows>{enabledTabs.map(renderTab)}</SheetRows>
        </View>
      )}
      {hiddenTabs.length > 0 && (
        <View aria-label="Hidden tabs">
          <SectionLabel>Hidden</SectionLabel>
          <SheetRows>{hiddenTabs.map(renderTab)}</SheetRows>
        </View>
      )}
    </Sheet>
  );
}
