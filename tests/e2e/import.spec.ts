import type { Page } from '@playwright/test';

import { japanesePdf, portfolioPdf, textPdf } from '../factories/pdf';

import { expect, test } from './fixtures';
import {
  acceptNotice,
  button,
  expectAccessible,
  expectPage,
  pickFile,
  search,
  shown,
} from './steps';

const NAME = 'Trainer.pdf';
const PAGES = 150;

/** Keeps pdf.js from the text of page 100 onwards, until the returned function is called. */
async function holdExtraction(page: Page): Promise<() => Promise<unknown>> {
  await page.evaluate(`{
    const post = Worker.prototype.postMessage;
    const released = new Promise((resolve) => (window.release = resolve));
    Worker.prototype.postMessage = function (message, transfer) {
      const send = () => post.call(this, message, transfer);
      if (message.action === 'GetTextContent' && message.data.pageIndex >= 99) released.then(send);
      else send();
    };
  }`);
  return () => page.evaluate('release()');
}

async function startHeldImport(page: Page): Promise<() => Promise<unknown>> {
  await acceptNotice(page);
  const release = await holdExtraction(page);
  await pickFile(page, NAME, await textPdf(PAGES));
  await expect(shown(page, new RegExp(`Extracting text: page \\d\\d of ${PAGES}`))).toBeVisible();
  return release;
}

function storedFiles(page: Page): Promise<string[]> {
  return page.evaluate(`navigator.storage.getDirectory()
    .then((root) => root.getDirectoryHandle('manuals'))
    .then((folder) => Array.fromAsync(folder.keys()))`);
}

test('each bad file is named, and leaves no manual and no file', async ({ page }) => {
  await acceptNotice(page);
  const cases: [Buffer, string][] = [
    [Buffer.alloc(0), 'This file is empty'],
    [Buffer.from('<html>Sign in to download</html>'), 'This file is not a PDF'],
    [(await textPdf(20)).subarray(0, 3000), 'This PDF is incomplete'],
    [await portfolioPdf(), 'This is a PDF portfolio'],
  ];
  for (const [bytes, message] of cases) {
    await pickFile(page, NAME, bytes);
    await expect(page.getByRole('alert')).toContainText(message);
    await expectAccessible(page);
    await button(page, 'Close').click();
  }
  await expect(shown(page, 'No manuals yet')).toBeVisible();
  expect(await storedFiles(page)).toEqual([]);
});

test('a full disk is named before the copy', async ({ page }) => {
  await acceptNotice(page);
  await page.evaluate(
    'void (navigator.storage.estimate = async () => ({ quota: 9e6, usage: 8e6 }))'
  );
  await pickFile(page, NAME, await textPdf(1));
  await expect(page.getByRole('alert')).toContainText('Not enough space');
  expect(await storedFiles(page)).toEqual([]);
});

test('Cancel removes the partial manual', async ({ page }) => {
  await startHeldImport(page);
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await expect(shown(page, 'No manuals yet')).toBeVisible();
  expect(await storedFiles(page)).toEqual([]);
});

test('Read now opens the manual while extraction goes on', async ({ page }) => {
  const release = await startHeldImport(page);
  await button(page, 'Read now').click();
  await expectPage(page, 1);
  await button(page, 'Back').click();
  await expect(page.getByTestId('library-row')).toContainText(/Importing \d+%/);

  await page.getByTestId('library-row').click();
  await search(page, `station ${PAGES}`);
  await expect(shown(page, 'still being indexed')).toBeVisible();
  await expect(shown(page, 'No exact match')).toHaveCount(0);
  await release();
  await expect(shown(page, `rudder cable at station ${PAGES}`).first()).toBeVisible();
  await expect(shown(page, 'still being indexed')).toHaveCount(0);
});

test('an import that a kill cut short is finished by Retry', async ({ restartBrowser }) => {
  await startHeldImport(await restartBrowser());
  const page: Page = await restartBrowser();
  await page.goto('/');
  await expect(page.getByTestId('library-row')).toContainText('The import was interrupted');

  await holdExtraction(page);
  await button(page, 'Retry').click();
  await button(page, 'Cancel').click();
  await expect(page.getByTestId('library-row')).toContainText('Failed');

  await page.reload();
  await button(page, 'Retry').click();
  await expectPage(page, 1);
  await search(page, `station ${PAGES}`);
  await expect(shown(page, `rudder cable at station ${PAGES}`).first()).toBeVisible();
});

test('the first import, CMaps included, needs no network', async ({ page, context }) => {
  await acceptNotice(page);
  await context.setOffline(true);
  await pickFile(page, NAME, await japanesePdf());
  await expectPage(page, 1);
  await search(page, '燃料');
  await expect(shown(page, '燃料').first()).toBeVisible();
});
