import { StyleSheet } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Screen } from '../../components/Screen.js';
import { CentredColumn } from '../../components/ScreenBody.js';
import { SPACING } from '../../constants/layout.js';
import { getMaxTabCount } from '../../domain/tabs/arrangeTabs.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { useTabs } from '../../hooks/useTabs.js';
import { selectSettings, settingsChanged } from '../../store/settings/settingsSlice.js';
import { TabOrderRow } from './TabOrderRow.js';

export function TabOrderScreen() {
  const dispatch = useDispatch();
  const { allTabs, barTabs } = useTabs();
  const { hiddenTabs } = useSelector(selectSettings);
  const maxTabCount = getMaxTabCount(useIsTablet());

  function moveTab({ from, to }) {
    if (!allTabs[to]) return;
    dispatch(settingsChanged({ tabOrder: reorderItems(allTabs, from, to).map(({ id }) => id) }));
  }

  function setTabHidden(tabId, isHidden) {
    const otherTabIds = hiddenTabs.filter((id) => id !== tabId);
    dispatch(settingsChanged({ hiddenTabs: isHidden ? [...otherTabIds, tabId] : otherTabIds }));
  }

  const renderTab = ({ item: tab, index }) => (
    <TabOrderRow
      tab={tab}
      isInBar={barTabs.includes(tab)}
      isHidden={hiddenTabs.includes(tab.id)}
      onChangeHidden={(isHidden) => setTabHidden(tab.id, isHidden)}
      onMove={(offset) => moveTab({ from: index, to: index + offset })}
    />
  );

  return (
    <Screen title="Tabs" subtitle={`Drag to reorder · the bar holds ${maxTabCount}`}>
      <CentredColumn>
        <ReorderableList
          testID="tab-order-list"
          data={allTabs}
          renderItem={renderTab}
          keyExtractor={({ id }) => id}
          initialNumToRender={allTabs.length}
          onReorder={moveTab}
          ListFooterComponent={
            <AppText variant="caption" color="textSecondary" style={styles.footnote}>
              Tabs outside the bar open with a long press on SET.
            </AppText>
          }
        />
      </CentredColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { padding: SPACING.lg, paddingTop: SPACING.xs },
});
