// Stand-ins for the native modules under the screens. Everything above them is the real code.
import '@shopify/flash-list/jestSetup';

jest.mock('expo-sqlite/build/ExpoSQLite', () => require('../utils/sqliteStandIn'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('react-native-pdf', () => require('../utils/pdfViewStandIn'));
