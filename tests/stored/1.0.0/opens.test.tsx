// What version 1.0.0 stored for a pilot who had bought the paid tier and used the sample manual.
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';

import { isIndexWhole } from '@/modules/import';
import { useLibrary } from '@/modules/library/data/libraryStore';
import { pdfViews } from '@/tests/utils/pdfViewStandIn';
import { goBack, launchApp, layOutReader, press, type } from '@/tests/utils/renderApp';
import { databaseFile } from '@/tests/utils/sqliteStandIn';

import asyncStorage from './asyncStorage.json';

test('everything that version 1.0.0 stored opens', async () => {
  databaseFile.bytes = readFileSync(join(__dirname, 'manuals.db'));
  const manuals = fileURLToPath(new Directory(Paths.document, 'manuals').uri);
  cpSync(join(__dirname, 'manuals'), manuals, { recursive: true });
  await AsyncStorage.multiSet(Object.entries(asyncStorage));

  launchApp();
  await layOutReader();
  await waitFor(() => expect(pdfViews.current.shown).toBe(57));
  await waitFor(() => expect(isIndexWhole(useLibrary.getState().manuals[0])).toBe(true));
  expect(await screen.findByText('5-7')).toBeOnTheScreen();

  await press('Translate');
  expect(await screen.findByText(/Hinweise/)).toBeOnTheScreen();
  await press('Close');

  await press('Ask');
  expect(await screen.findByText('It is 87 KIAS [p.8]')).toBeOnTheScreen();
  await goBack();

  await press('Sections');
  expect(await screen.findByText('My cruise notes')).toBeOnTheScreen();
  expect(screen.getByText('5.1 Stall speeds')).toBeOnTheScreen();
  await goBack();

  await press('Search');
  await type('Search this manual', 'vne');
  expect((await screen.findAllByTestId('search-best'))[0]).toHaveTextContent(/p\. 8.*163 KIAS/);
  await goBack();

  await goBack();
  expect(await screen.findByTestId('library-row')).toHaveTextContent(
    /Tern T2 Flight Manual.*G-TERN.*120 pages · Last read p\. 57.*Ready/
  );
  await press('Settings');
  expect(await screen.findByText('1.25×')).toBeOnTheScreen();
  expect(screen.getByText('German')).toBeOnTheScreen();
});
