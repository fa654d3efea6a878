// One pilot's first days with the app, in order, under the phone presets.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { useLibrary } from '@/modules/library/data/libraryStore';
import { useSettings } from '@/state/settingsStore';

import { encryptedPdf } from '../factories/pdf';
import { pdfViews } from '../utils/pdfViewStandIn';
import { chooseFile } from '../utils/picker';
import {
  goBack,
  importSample,
  launchApp,
  layOutReader,
  press,
  SAMPLE_TITLE,
  type,
} from '../utils/renderApp';

async function openReader() {
  launchApp();
  await press(/^Tern T2/);
  await layOutReader();
}

async function expectPage(page) {
  await screen.findByText(`p. ${page} / 120`);
  await waitFor(() => expect(pdfViews.current.shown).toBe(page));
}

test.each(['/', '/settings', '/upgrade', '/manual/any/search', '/nowhere'])(
  '%s shows the notice first',
  async (url) => {
    launchApp(url);
    expect(await screen.findByText('This app is for study and reference only.')).toBeOnTheScreen();
    expect(screen.getAllByRole('button')).toHaveLength(1);
  }
);

test('accepting the notice is stored, and leads to the empty Library', async () => {
  launchApp();
  await press('I understand');
  expect(await screen.findByText('No manuals yet')).toBeOnTheScreen();
  expect(JSON.parse(await AsyncStorage.getItem('settings')).state.noticeAcceptedAt).toMatch(/^20/);
});

test('an encrypted PDF is refused and not listed', async () => {
  launchApp();
  chooseFile('locked.pdf', await encryptedPdf());
  await press('Import');
  expect(await screen.findByText(/^Password-protected PDFs are not supported/)).toBeOnTheScreen();
  await press('Close');
  expect(await screen.findByText('No manuals yet')).toBeOnTheScreen();
});

test('an import opens at page 1 and is listed as ready', async () => {
  launchApp();
  await importSample();
  await expectPage(1);
  await goBack();
  expect(await screen.findByTestId('library-row')).toHaveTextContent(/Tern T2.*120 pages.*Ready/);
});

test('a kill in the Reader comes back to its page', async () => {
  await openReader();
  await press(/Go to page/);
  await type('Page number', '57');
  await press('Go');
  await waitFor(() => expect(useLibrary.getState().manuals[0].lastPage).toBe(57));
  // A kill runs no clean-up, so what was stored before the unmount is put back.
  const stored = await AsyncStorage.getItem('settings');
  screen.unmount();
  await AsyncStorage.setItem('settings', stored);

  launchApp();
  await layOutReader();
  await expectPage(57);
});

test('a result opens its page with the passage pinned, and one tap returns', async () => {
  await openReader();
  await press('Search');
  await type('Search this manual', 'never exceed');
  const [first] = await screen.findAllByTestId('search-result');
  expect(within(first).getAllByTestId('search-highlight')[0]).toHaveTextContent(/Never/);
  await act(async () => fireEvent.press(within(first).getByRole('button')));
  await expectPage(8);
  expect(screen.getByTestId('reader-pinned')).toHaveTextContent(/163 KIAS/);
  await press('Return to p. 57');
  await expectPage(57);
});

test('no match leads a free user to Upgrade', async () => {
  await openReader();
  await press('Search');
  await type('Search this manual', 'zzqx');
  await press('No exact match. Try Ask');
  expect(await screen.findByRole('button', { name: 'Restore' })).toBeOnTheScreen();
});

test('a section opens its page', async () => {
  await openReader();
  await press('Sections');
  await press(/^Section 7 Systems/);
  await expectPage(81);
});

test('a page that the viewer cannot load gets a message, and launch does not return to it', async () => {
  pdfViews.failsToLoad = true;
  await openReader();
  expect(await screen.findByText('This page could not be read')).toBeOnTheScreen();
  expect(useSettings.getState().openManualId).toBeNull();
  pdfViews.failsToLoad = false;
});

test('unreadable settings get a message, and a reset keeps the manuals', async () => {
  await AsyncStorage.setItem('settings', '{"state":');
  launchApp();
  expect(await screen.findByText('Your settings could not be read')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('settings')).toBe('{"state":');
  await press('Reset settings');
  await press('I understand');
  expect(await screen.findByText(SAMPLE_TITLE)).toBeOnTheScreen();
});

test('a long press renames a manual', async () => {
  launchApp();
  const row = await screen.findByRole('button', { name: /^Tern T2/ });
  await act(async () => fireEvent(row, 'longPress'));
  await press('Rename');
  await type('Title', '  ');
  await press('Save');
  expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
  await type('Title', 'Club Tern');
  await press('Save');
  expect(await screen.findByText('Club Tern')).toBeOnTheScreen();
});

test('"Delete all manuals" empties the Library', async () => {
  launchApp();
  await press('Settings');
  await press('Delete all manuals');
  await press('Delete');
  expect(await screen.findByText('0 manuals on this device')).toBeOnTheScreen();
  await goBack();
  expect(await screen.findByText('No manuals yet')).toBeOnTheScreen();
});
