import { existsSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { appDatabase } from '@/lib/db/appDatabase';
import { manualStore } from '@/lib/files/manualFiles';
import { updateManual } from '@/modules/library/data/manuals';
import { useSettings } from '@/state/settingsStore';
import { textPdf } from '@/tests/factories/pdf';
import { webView } from '@/tests/utils/extractorPageStandIn';
import { chooseFile } from '@/tests/utils/picker';
import { goBack, launchApp, layOutReader, press } from '@/tests/utils/renderApp';

import { deleteAllManuals, recoverAtLaunch } from '..';

import { onlyManual, pageTexts } from './workspace';

const isIos = Platform.OS === 'ios';
const hold = (): Promise<never> => new Promise(() => undefined);

const killWebView: Parameters<typeof webView.beforePages.mockImplementation>[0] = (dom) => {
  (dom?.[isIos ? 'onContentProcessDidTerminate' : 'onRenderProcessGone'] as () => void)();
  return hold();
};

async function importBytes(bytes: Uint8Array): Promise<string> {
  launchApp();
  if (!useSettings.getState().noticeAcceptedAt) await press('I understand');
  const path = chooseFile('Trainer.pdf', bytes);
  await press('Import');
  return path;
}

afterEach(async () => {
  webView.beforePages.mockReset();
  await deleteAllManuals();
});

it("names a bad file, and removes iOS's copy of it but never Android's original", async () => {
  const path = await importBytes(Buffer.from('<html></html>'));
  expect(await screen.findByText('This file is not a PDF.')).toBeTruthy();
  expect(await manualStore.list()).toEqual([]);
  expect(existsSync(path)).toBe(!isIos);
  await press('Close');
});

it('keeps the manuals and the database out of iCloud', async () => {
  await recoverAtLaunch();
  const folders = jest.mocked(BlobUtil.ios.excludeFromBackupKey).mock.calls.slice(0, 2).flat();
  const barePath = (name: string): unknown => expect.stringMatching(`^/\\S+/Documents/${name}$`);
  expect(folders).toEqual(isIos ? [barePath('manuals'), barePath('SQLite')] : []);
});

it('shows progress, and Cancel removes the partial manual', async () => {
  webView.beforePages.mockImplementation(hold);
  await importBytes(await textPdf(3));
  await screen.findByText('Extracting text: page 1 of 3');
  await press('Cancel');
  await screen.findByText('No manuals yet');
  expect(await manualStore.list()).toEqual([]);
});

it('replaces a WebView that has died', async () => {
  webView.beforePages.mockImplementationOnce(killWebView);
  await importBytes(await textPdf(3));
  await layOutReader();
  expect(await pageTexts(await appDatabase())).toHaveLength(3);
});

it('gives the reason when every WebView dies, and Retry finishes the manual', async () => {
  webView.beforePages.mockImplementation(killWebView);
  await importBytes(await textPdf(3));
  await screen.findByText(/The device stopped reading this PDF/);
  webView.beforePages.mockReset();
  await press('Retry');
  await layOutReader();
  await goBack();
  expect(await screen.findByText('Ready')).toBeTruthy();
});

it("redoes an older extractor's text in the background at the next launch", async () => {
  await importBytes(await textPdf(3));
  await layOutReader();
  screen.unmount();
  const database = await appDatabase();
  await updateManual(database, (await onlyManual(database)).id, { textVersion: 0 });
  await database.exec("UPDATE pages SET text = 'old'");

  launchApp();
  await screen.findByText('Ready');
  expect((await pageTexts(database))[2]).toContain('station 3');
});
