import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';

import { appDatabase } from '@/lib/db/appDatabase';
import { backendAddress } from '@/lib/net/backendAddress';
import { deleteManual } from '@/modules/import';
import { useLibrary } from '@/modules/library/data/libraryStore';
import { loadLicence, useLicence } from '@/modules/licence/data/licenceStore';
import { FREE } from '@/modules/licence/logic/licenceState';
import { usePlayer } from '@/modules/read-aloud/data/player';
import { useReader } from '@/state/readerStore';
import { useSettings } from '@/state/settingsStore';

import { spokenManual } from '../factories/spokenManual';
import {
  answer,
  backend,
  BACKEND_URL,
  failure,
  json,
  malformed,
  networkError,
  silence,
} from '../msw/backend';
import { goBack, importFile, launchApp, press, type } from '../utils/renderApp';

jest.mock('@/constants/backend', () => ({
  ...jest.requireActual('@/constants/backend'),
  MODEL_REQUEST_TIMEOUT_MS: 3000,
}));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => undefined),
  getAvailableVoicesAsync: async () => [{ language: 'en-US' }, { language: 'de-DE' }],
}));

const PRO = { state: 'pro', orderCode: 'CODE', token: 't', verifiedAt: '2026-01-01T00:00:00.000Z' };
const VERIFIED = json({ state: 'pro', token: 'fresh' });
const QUESTION = 'What is the flap extension speed?';

const rows = async (table) => (await appDatabase()).all(`SELECT * FROM ${table}`);
const turnTo = (page) => act(async () => useReader.getState().turnTo(page));
async function choose(name) {
  const chip = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(chip));
}

async function ask() {
  await press('Ask');
  await type('Question', QUESTION);
  await act(async () => fireEvent(screen.getByLabelText('Question'), 'submitEditing'));
}

async function translate() {
  await press('Translate');
  await choose('German');
  await press('Translate into German');
}

beforeAll(() => backend.listen({ onUnhandledRequest: 'error' }));
afterAll(() => backend.close());

beforeEach(async () => {
  process.env.EXPO_PUBLIC_BACKEND_URL = BACKEND_URL;
  backend.resetHandlers();
  jest.clearAllMocks();
  for (const { id } of useLibrary.getState().manuals) await deleteManual(id);
  await AsyncStorage.setItem('licence', JSON.stringify({ state: PRO, version: 1 }));
  await loadLicence();
  launchApp();
  if (!useSettings.getState().noticeAcceptedAt) await press('I understand');
  await importFile('Petrel.pdf', await spokenManual());
});

describe('Ask', () => {
  test('shows a canned answer, without the pages that were not sent', async () => {
    const sent = answer('/ask', json({ answer: '85 KIAS [p.1] [p.77]', citedPages: [1, 77] }));
    await ask();
    await screen.findByText('85 KIAS [p.1]');
    expect(screen.getByText('Verify in the official manual')).toBeTruthy();
    expect(screen.getAllByRole('button', { name: /^p\. \d+$/ })).toHaveLength(1);
    expect(sent).toMatchObject([{ question: QUESTION, pages: [{ pageNo: 1 }] }]);
  });

  test('never shows or stores a number that is not on the page', async () => {
    answer('/ask', json({ answer: '95 KIAS [p.1]', citedPages: [1] }));
    await ask();
    await screen.findByText('Not found in the supplied pages');
    expect(screen.getByText('Pages searched')).toBeTruthy();
    expect(await rows('askEntries')).toMatchObject([
      { answer: 'Not found in the supplied pages', citedPages: '[]', sentPages: '[1]' },
    ]);
  });

  test.each([
    ['a 429', failure('rate_limited'), 'Too many questions; try again later', 'failed'],
    ['a timeout', silence, 'The server took too long. Try again.', 'failed'],
    ['a 5xx', failure('internal'), 'The server could not answer. Try again later.', 'failed'],
    ['a malformed reply', malformed, 'The server’s reply could not be read. Try again.', 'failed'],
    ['a network error', networkError, 'Offline: showing keyword results', 'offline'],
  ])('after %s says so, with keyword results', async (_name, reply, message, status) => {
    const sent = answer('/ask', reply);
    await ask();
    await screen.findByText(message);
    expect((await screen.findAllByTestId(/^search-(best|result)$/))[0]).toHaveTextContent(
      /85 KIAS/
    );
    expect(await rows('askEntries')).toMatchObject([{ status }]);
    expect(sent).toHaveLength(1);
  });

  test.each([
    ['confirms it', VERIFIED, 'pro'],
    ['is down', failure('internal'), 'pro'],
    ['refuses it', failure('order_refused'), 'free'],
  ])('after a 402 verifies the order again, and the server %s', async (_name, reply, state) => {
    answer('/ask', failure('purchase_required'));
    const checks = answer('/licence/verify', reply);
    await ask();
    await waitFor(async () =>
      expect(await rows('askEntries')).toMatchObject([{ status: 'failed' }])
    );
    expect(checks).toMatchObject([{ orderCode: 'CODE' }]);
    expect(useLicence.getState().state).toBe(state);
  });

  test('a question cut off by the app closing can be asked again', async () => {
    await (
      await appDatabase()
    ).run(
      `INSERT INTO askEntries SELECT 'old', id, 'Flap speed?', '', '[]', '[]', 'pending', NULL, '' FROM manuals`
    );
    answer('/ask', json({ answer: '85 KIAS [p.1]', citedPages: [1] }));
    await press('Ask');
    await screen.findByText('The app closed before the answer came');
    await press('Ask again');
    await screen.findByText('85 KIAS [p.1]');
    expect(await rows('askEntries')).toHaveLength(1);
  });
});

describe('Translate', () => {
  test('speaks a translation in its language, until the sheet closes', async () => {
    answer('/translate', json({ text: 'Klappen 85 KIAS\nSeite 1' }));
    await translate();
    await screen.findByText(/^Machine translation/);
    await act(async () =>
      fireEvent.press(screen.getAllByRole('button', { name: 'Read Aloud' }).at(-1))
    );
    await waitFor(() =>
      expect(Speech.speak).toHaveBeenCalledWith(
        'Klappen 85 KIAS',
        expect.objectContaining({ language: 'de', useApplicationAudioSession: false })
      )
    );
    await press('Close');
    await waitFor(() => expect(usePlayer.getState().isPlaying).toBe(false));
  });

  test.each([
    ['a changed number', json({ text: 'Klappen 58 KIAS\nSeite 1' }), /lost or changed a number/],
    ['a 429', failure('rate_limited'), 'Too many translations; try again later'],
    ['a network error', networkError, 'Translation needs a connection'],
  ])('caches nothing after %s', async (_name, reply, message) => {
    answer('/translate', reply);
    await translate();
    await screen.findByText(message);
    expect(await rows('translations')).toEqual([]);
  });

  test('a page with no text says so', async () => {
    await turnTo(14);
    await press('Translate');
    expect(await screen.findByText('No text on this page to translate')).toBeTruthy();
  });
});

test('deleting a manual deletes its Ask history and translations', async () => {
  answer('/translate', json({ text: 'Klappen 85 KIAS\nSeite 1' }));
  answer('/ask', json({ answer: '85 KIAS [p.1]', citedPages: [1] }));
  await translate();
  await screen.findByText(/^Klappen 85 KIAS/);
  await press('Close');
  await ask();
  await screen.findByText('85 KIAS [p.1]');
  const kept = async () => [...(await rows('askEntries')), ...(await rows('translations'))];
  expect(await kept()).toHaveLength(2);

  await goBack();
  await goBack();
  await act(() => deleteManual(useLibrary.getState().manuals[0].id));
  expect(await kept()).toEqual([]);
});

describe('Read Aloud', () => {
  const spoken = () => Speech.speak.mock.calls.map(([text]) => text);
  const hear = (...texts) => waitFor(() => expect(spoken()).toEqual(texts));
  const engine = (event) => act(async () => Speech.speak.mock.lastCall[1][event]());

  async function readSection(page) {
    await turnTo(page);
    await press('Read Aloud');
    await choose('Section');
    await press('Play');
  }

  test('keeps its sentence when the pilot or the system stops it', async () => {
    await readSection(10);
    await hear('Warm the engine.');
    await engine('onDone');
    await press('Pause');
    // Some engines report a stopped utterance as done.
    await engine('onDone');
    await press('Play');
    await hear('Warm the engine.', 'Check the oil.', 'Check the oil.');

    await engine('onStopped');
    await screen.findByText('Paused on page 10');
    await press('Play');
    await hear('Warm the engine.', 'Check the oil.', 'Check the oil.', 'Check the oil.');
  });

  test('skips a page with no text, and stops when the manual closes', async () => {
    await readSection(13);
    await hear('Tie the wings down.');
    await engine('onDone');
    await hear('Tie the wings down.', 'Fit the covers.');
    expect(useReader.getState().page).toBe(15);

    Speech.stop.mockClear();
    await goBack();
    expect(Speech.stop).toHaveBeenCalled();
    expect(usePlayer.getState()).toMatchObject({ isOpen: false, current: null });
  });
});

describe('purchase', () => {
  beforeEach(() => act(async () => useLicence.setState(FREE)));
  afterEach(() => void (globalThis.__DEV__ = true));

  test('a network failure stays pending, and the next launch finishes the order', async () => {
    answer('/licence/verify', networkError);
    await press('Ask, locked');
    await press('Buy');
    await screen.findByText(/^Pending: your order is saved/);

    answer('/licence/verify', VERIFIED);
    await act(loadLicence);
    await screen.findByText('Pro is unlocked');
    expect(await AsyncStorage.getItem('licence')).toContain('"token":"fresh"');
  });

  test('a refusal returns to free', async () => {
    answer('/licence/verify', failure('order_refused'));
    await press('Ask, locked');
    await type('Order code', 'WRONG');
    await press('Restore');
    await screen.findByText(/not accepted/);
    expect(useLicence.getState()).toEqual(FREE);
  });

  test('a release build cannot buy, and takes only an https address', async () => {
    process.env.EXPO_PUBLIC_BACKEND_URL = 'http://backend.test';
    expect(backendAddress()).toBe('http://backend.test');
    globalThis.__DEV__ = false;
    expect(backendAddress()).toBeNull();
    await press('Ask, locked');
    await screen.findByText(/^Buying is unavailable/);
    expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();
  });
});
