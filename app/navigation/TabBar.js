import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeProvider.js';
import { useSheet } from '../../hooks/useSheet.js';
import { useTabs } from '../../hooks/useTabs.js';
import { OverflowTabsSheet } from './OverflowTabsSheet.js';
import { TabButton } from './TabButton.js';

export function TabBar({ state, navigation }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { barTabs, overflowTabs } = useTabs();
  const overflowSheet = useSheet();
  const activeTabId = state.routes[state.index].name;
  const highlightedTabId = overflowTabs.some(({ id }) => id === activeTabId) ? 'SET' : activeTabId;
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  function openTab(tabId) {
    const route = state.routes.find(({ name }) => name === tabId);
    overflowSheet.close();
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(tabId);
  }

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {barTabs.map((tab) => (
        <TabButton
          key={tab.id}
          tab={tab}
          isActive={tab.id === highlightedTabId}
          onPress={() => openTab(tab.id)}
          {...(tab.id === 'SET' && { menuTabs: overflowTabs, onLongPress: overflowSheet.open })}
        />
      ))}
      {overflowSheet.isOpen && (
        <OverflowTabsSheet onSelectTab={openTab} onClose={overflowSheet.close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
});
