import { buildSampleManual } from '@/scripts/sample';

import { encryptedPdf } from '../factories/pdf';

import { expect, test } from './fixtures';
import {
  acceptNotice,
  button,
  deleteManual,
  expectPage,
  goToPage,
  openSample,
  pickFile,
  SAMPLE_TITLE,
  search,
  shown,
  storageUsed,
} from './steps';

test('Acceptance 1: a first import shows progress, opens at page 1 and is listed as ready', async ({
  page,
}) => {
  await acceptNotice(page);
  await expect(shown(page, 'No manuals yet')).toBeVisible();
  // The import can end between two looks at the screen, so the page records what it showed.
  await page.evaluate(() => {
    window.seen = '';
    const observer = new MutationObserver(() => (window.seen += document.body.textContent));
    observer.observe(document.body, { subtree: true, childList: true, characterData: true });
  });
  await pickFile(page, `${SAMPLE_TITLE}.pdf`, await buildSampleManual());

  await expectPage(page, 1);
  const seen = await page.evaluate(() => window.seen);
  expect(seen).toMatch(/Extracting text: page \d+ of 120/);
  expect(seen).toContain(`${SAMPLE_TITLE}.pdf`);
  expect(seen).toContain('Manual imported');
  await button(page, 'Back').click();
  await expect(page.getByTestId('library-row')).toContainText(/Tern T2.*120 pages.*Ready/);
});

test('Acceptance 2: after a restart the Reader opens at page 57', async ({ restartBrowser }) => {
  let page = await restartBrowser();
  await openSample(page);
  await goToPage(page, 57);
  await expectPage(page, 57);
  await expect(page.getByTestId('library-row')).toContainText('Last read p. 57');

  page = await restartBrowser();
  await page.goto('/');
  await expectPage(page, 57);
  await button(page, 'Back').click();
  await expect(shown(page, 'Last read p. 57')).toBeVisible();

  page = await restartBrowser();
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('Acceptance 3: "never exceed" puts page 8 first, highlighted, and opens it', async ({
  page,
}) => {
  await openSample(page);
  await search(page, 'never exceed');

  const first = page.getByTestId('search-result').first();
  await expect(first).toContainText('p. 8 (2-2)');
  await expect(first.getByTestId('search-highlight').first()).toContainText('Never');
  await expect(first.getByTestId('search-highlight').last()).toContainText('exceed');
  await first.click();
  await expectPage(page, 8);
});

test('Acceptance 4: no match suggests Ask, which leads a free user to Upgrade', async ({
  page,
}) => {
  await openSample(page);
  await search(page, 'zzqx');
  await button(page, 'No exact match. Try Ask').click();
  await expect(page).toHaveURL(/\/upgrade$/);
  await expect(button(page, 'Buy')).toBeVisible();
});

test('Acceptance 5: search and reading work with the network cut', async ({ page, context }) => {
  await openSample(page);
  await context.setOffline(true);
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^Tern T2/ }).click();
  await search(page, 'engine fire');
  await page.getByTestId('search-result').first().click();
  await expectPage(page, 19);
});

test('Acceptance 11: deleting a manual empties the Library and frees its storage', async ({
  page,
}) => {
  await openSample(page);
  await button(page, 'Back').click();
  const before = await storageUsed(page);
  await deleteManual(page);
  await expect(shown(page, 'No manuals yet')).toBeVisible();
  expect(await storageUsed(page)).toBeLessThan(before / 2);
});

test('Acceptance 12: an encrypted PDF is refused and not listed', async ({ page }) => {
  await acceptNotice(page);
  await pickFile(page, 'locked.pdf', await encryptedPdf());
  await expect(shown(page, 'Password-protected PDFs are not supported')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'No manuals yet')).toBeVisible();
});

test("import, reading and search ask for nothing but the app's own files", async ({
  page,
  context,
  baseURL,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  await openSample(page);
  await search(page, 'vne');
  await page.getByTestId('search-best').first().click();
  await expectPage(page, 8);

  const ownFile = new RegExp(
    `^GET (blob:${baseURL}/.*|${baseURL}/(favicon.ico|_expo/.*|assets/.*)?)$`
  );
  expect(requests.length).toBeGreaterThan(2);
  expect(requests.filter((request) => !ownFile.test(request))).toEqual([]);
});
