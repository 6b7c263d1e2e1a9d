// Replaces the native modules that jest-expo's presets do not cover.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => require('react-native').View);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));

// FlashList 2.0.2's own jestSetup leaves FlashList undefined; only these measurements are needed.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]),
  getCalendars: jest.fn(() => [
    {
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24hourClock: true,
      firstWeekday: 2,
    },
  ]),
}));

// The preset reports version 1000.0.0, for which React Navigation uses a deprecated API.
const { Platform } = require('react-native');
const [major, minor] = require('react-native/package.json').version.split('.').map(Number);

Object.assign(Platform.constants.reactNativeVersion, { major, minor });
