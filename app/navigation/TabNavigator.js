import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { TapGuardView } from '../../components/TapGuard.js';
import { useTabs } from '../../hooks/useTabs.js';
import { selectInstalledPackages } from '../../store/packages/packagesSlice.js';
import { getTabScreen } from './screens.js';
import { ScreenStack } from './ScreenStack.js';
import { StatusStrips } from './StatusStrips.js';
import { TabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();

function TabStack({ route }) {
  return <ScreenStack homeScreen={getTabScreen(route.name)} homeParams={{ tabId: route.name }} />;
}

function renderTabBar({ state, navigation, insets }) {
  return (
    <>
      <TapGuardView style={[styles.strips, { marginLeft: insets.left, marginRight: insets.right }]}>
        <StatusStrips activeTabId={state.routes[state.index].name} />
      </TapGuardView>
      <TabBar state={state} navigation={navigation} />
    </>
  );
}

export function TabNavigator() {
  const { allTabs } = useTabs();
  const hasHandbook = useSelector((state) => selectInstalledPackages(state).length > 0);

  return (
    <Tabs.Navigator
      initialRouteName={hasHandbook ? 'EMR' : 'FTL'}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
    >
      {allTabs.map(({ id }) => (
        <Tabs.Screen key={id} name={id} component={TabStack} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  strips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2 },
});
