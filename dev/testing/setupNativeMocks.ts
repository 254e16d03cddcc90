import 'react-native-gesture-handler/jestSetup';
import { ScrollView } from 'react-native';
import { resetDevice } from './deviceEvents';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ loadAsync: async () => undefined, isLoaded: () => true }));

// The jestSetup file of FlashList 2.0.2 makes FlashList undefined, so only the measurements are mocked.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// The mock of KeyboardAwareScrollView is a plain ScrollView, which lacks these methods.
Object.assign(ScrollView.prototype, { getScrollableNode: () => 1, assureFocusedInputVisible: jest.fn() });

beforeEach(() => {
  jest.useFakeTimers();
  resetDevice();
});
