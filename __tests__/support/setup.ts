import { configure } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { version } from 'react-native/package.json';

declare const nodeGlobals: Record<string, unknown>;

Object.assign(globalThis, nodeGlobals);

// The preset reports version 1000, for which React Navigation calls a deprecated API.
const [major, minor] = version.split('.').map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor });

// The preset's text size is 200%, which selects the layouts for large text.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// The default of 1 second is too short with a cold cache or a loaded machine.
configure({ asyncUtilTimeout: 20_000 });

jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('./mocks/dateTimePicker')
);
jest.mock('@sentry/react-native', () => jest.requireActual('./mocks/sentry'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout'
  ),
  ...jest.requireActual('./mocks/flashListLayout'),
}));
jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('expo-file-system', () => jest.requireActual('./mocks/fileSystem'));
jest.mock('expo-print', () => jest.requireActual('./mocks/print'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));
jest.mock('expo-notifications', () =>
  jest.requireActual('./mocks/notifications')
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock('react-native-maps', () => jest.requireActual('./mocks/maps'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock')
);
jest.mock('@/assets/markers/images.generated', () =>
  jest.requireActual('./mocks/markerImages')
);
jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
