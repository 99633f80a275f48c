import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from '../../components/ErrorBoundary.js';
import { DETAIL_SCREENS } from './screens.js';

const Stack = createNativeStackNavigator();

const renderScreenLayout = ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>;

/** Every tab has its own stack with all detail screens, so the tab bar and EMR stay in reach. */
export function ScreenStack({ homeScreen, homeParams, bottomInset = 0 }) {
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, contentStyle: { paddingBottom: bottomInset } }}
    >
      <Stack.Screen name="Home" component={homeScreen} initialParams={homeParams} />
      {Object.entries(DETAIL_SCREENS).map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}
