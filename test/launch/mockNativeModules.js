/* global jest */
// The libraries whose native half the jest-expo preset does not provide. Each uses its own mock if it publishes one.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('../../modules/store-billing', () => ({
  addListener: () => ({remove: () => {}}),
  listPurchases: async () => [],
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async () => false,
  mkdir: async () => {},
  unlink: async () => {},
  downloadFile: () => ({promise: Promise.reject(new Error('No network'))}),
}));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-audio', () => ({}));
jest.mock('expo-image-and-video-compressor', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-quick-base64', () => require('base64-js'));
// The library implements Node's interface, and Node already has the `crypto` global.
jest.mock('react-native-quick-crypto', () => ({
  install: () => {},
  scrypt: require('node:crypto').scrypt,
}));
