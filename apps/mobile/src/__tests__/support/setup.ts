import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { mockDevice } from './device.ts';

// The device's native modules, over the state in `mockDevice`.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: () => {},
  addEventListener: (listener) =>
    mockDevice.watch(() => listener({ isConnected: mockDevice.online })),
}));
jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: () =>
    require('react').useSyncExternalStore(mockDevice.watch, () => mockDevice.colorScheme),
}));
jest.mock('expo-linking', () => ({
  clearInitialURL: jest.fn(),
  useLinkingURL: () =>
    require('react').useSyncExternalStore(mockDevice.watch, () => mockDevice.url),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockDevice.secrets.get(key) ?? null,
  setItemAsync: async (key, value) => void mockDevice.secrets.set(key, value),
  deleteItemAsync: async (key) => void mockDevice.secrets.delete(key),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));
// The real icons load their font after mounting, outside any act().
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => ({
  __esModule: true,
  default: () => null,
}));

// A toast slides away on a timer, also outside any act().
jest.mock('react-native-toast-message/lib/src/components/AnimatedContainer', () => ({
  AnimatedContainer: ({ children }) => children,
}));

// A phone has no Buffer. Seeing Node's, the decoder of route files would take Expo's TextDecoder for Node's.
jest.mock('@turboprop/route', () => {
  const hidden = Object.getOwnPropertyDescriptor(globalThis, 'Buffer');
  delete globalThis.Buffer;
  const route = jest.requireActual('@turboprop/route');
  Object.defineProperty(globalThis, 'Buffer', hidden);
  return route;
});

configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  mockDevice.reset();
  await AsyncStorage.clear();
});

// The library's own cleanup waits a turn first, in which the app's timers would fire outside act().
afterEach(() => cleanupAsync());
