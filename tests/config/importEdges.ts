// Stand-ins for the native modules under import, so that a screen test can import a real PDF.
import { rmSync } from 'node:fs';

import { SANDBOX } from '../utils/fileSystemStandIn';

jest.mock('expo-file-system', () => jest.requireActual<object>('../utils/fileSystemStandIn'));
jest.mock('expo-file-system/legacy', () =>
  jest.requireActual<object>('../utils/fileSystemStandIn')
);
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(() => Promise.resolve({ canceled: true, assets: null })),
}));
jest.mock('react-native-blob-util', () => ({
  ios: { excludeFromBackupKey: jest.fn(() => Promise.resolve()) },
}));
jest.mock('@/modules/import/ui/ExtractorPage', () =>
  jest.requireActual<object>('../utils/extractorPageStandIn')
);

afterAll(() => rmSync(SANDBOX, { recursive: true }));
