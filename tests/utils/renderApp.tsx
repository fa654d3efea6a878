// The real routes, on real SQLite and real files. One Jest file is one installed app.
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { buildSampleManual } from '@/scripts/sample';

import { chooseFile } from './picker';

export const SAMPLE_TITLE = 'Tern T2 Flight Manual';

configure({ asyncUtilTimeout: 20_000 });
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

// The app goes on by itself between a test's steps, as it does on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Launches the app. Unlike `renderRouter` it keeps real timers, which extraction and msw need. */
export function launchApp(url = '/') {
  return render(<ExpoRoot context={getMockContext('./app')} location={url} />);
}

export async function press(name) {
  const [button] = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function goBack() {
  await act(async () => router.back());
}

/** Gives the Reader's page area a size, as the native layout pass does. */
export async function layOutReader(width = 390, height = 640) {
  const area = await screen.findByTestId('reader-page');
  await act(async () => fireEvent(area, 'layout', { nativeEvent: { layout: { width, height } } }));
}

/** From the Library to the manual's first page. */
export async function importFile(name, bytes) {
  chooseFile(name, bytes);
  await press('Import');
  await layOutReader();
}

export async function importSample() {
  await importFile(`${SAMPLE_TITLE}.pdf`, await buildSampleManual());
}
