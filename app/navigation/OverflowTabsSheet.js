import { AppText } from '../../components/AppText.js';
import { SheetRows } from '../../components/RowGroup.js';
import { Sheet } from '../../components/Sheet.js';
import { useTabs } from '../../hooks/useTabs.js';
import { TabLinkRow } from './TabLinkRow.js';

export function OverflowTabsSheet({ onSelectTab, onClose }) {
  const { overflowTabs } = useTabs();

  return (
    <Sheet title="More tabs" onClose={onClose}>
      {overflowTabs.length === 0 && (
        <AppText color="textSecondary">Every tab is already in the bar.</AppText>
      )}
      <SheetRows>
        {overflowTabs.map((tab) => (
          <TabLinkRow key={tab.id} tab={tab} onPress={() => onSelectTab(tab.id)} />
        ))}
      </SheetRows>
    </Sheet>
  );
}
