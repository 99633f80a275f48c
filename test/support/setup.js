import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import './failOnConsole.js';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  // The reorderable list needs a callable ref, and a hook that the library's mock lacks.
  useAnimatedRef: () => jest.fn(),
  useComposedEventHandler: () => undefined,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders only the rows that fit its measured size: about 100 with these values.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 24 }),
}));

// Each export is a getter that calls require(), which is slow in Jest, on every access.
jest.mock('react-native', () => {
  const loadedExports = {};
  return new Proxy(jest.requireActual('react-native'), {
    get: (reactNative, name) => (loadedExports[name] ??= reactNative[name]),
  });
});

// The preset wraps each of these in a class component, which doubles the tree that React renders
// and that every query searches.
jest.mock('react-native/Libraries/Text/Text', () => ({ __esModule: true, default: 'Text' }));
jest.mock('react-native/Libraries/Components/View/View', () => ({
  __esModule: true,
  default: 'View',
}));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

// React captures a stack for each element, and Jest raises their length to 100 frames.
Error.stackTraceLimit = 10;
configure({ asyncUtilTimeout: 10_000 });

// No result depends on the day of the run, or on the timers that an earlier test left.
beforeEach(() => {
  jest.clearAllTimers();
  jest.setSystemTime(new Date('2027-01-12T06:00:00Z'));
});
