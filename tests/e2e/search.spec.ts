import { expect, test } from './fixtures';
import { button, expectPage, openSample, search, shown } from './steps';

test.beforeEach(({ page }) => openSample(page));

test("a key-limit chip shows the manual's own line", async ({ page }) => {
  await button(page, 'Search').click();
  await button(page, 'VFE').click();
  await expect(page.getByTestId('search-best').first()).toContainText(/p\. 8 \(2-2\).*87\sKIAS/s);
  await expect(shown(page, 'Check the page before you rely on it')).toBeVisible();
});

test('an unfinished word gets completions, and "No exact match" only once submitted', async ({
  page,
}) => {
  await search(page, 'alterna');
  await expect(button(page, 'alternator')).toBeVisible();
  await expect(button(page, 'No exact match. Try Ask')).toBeHidden();
  await page.keyboard.press('Enter');
  await expect(button(page, 'No exact match. Try Ask')).toBeVisible();
  await button(page, 'alternator').click();
  await expect(page.getByTestId('search-result').first()).toContainText('p. 21');
});

test('the strip steps through results, and the way back keeps the query and the scroll', async ({
  page,
}) => {
  await search(page, 'canopy');
  const results = page.getByTestId('search-result');
  await results.first().hover();
  await page.mouse.wheel(0, 1500);
  const cardAtCentre = () =>
    page.evaluate(
      () => document.elementFromPoint(195, 420).closest('[data-testid=search-result]')?.innerText
    );
  await expect(results.first()).not.toContainText('p. 6 ');
  await expect.poll(cardAtCentre).toBeTruthy();
  const chosen = await cardAtCentre();
  await page.mouse.click(195, 420);
  const pageNo = Number(/p\. (\d+)/.exec(chosen)[1]);
  await expectPage(page, pageNo);

  await button(page, 'Next result').click();
  await expect(page.getByTestId('reader-pinned')).not.toContainText(`p. ${pageNo} `);
  await button(page, 'Previous result').click();
  await expectPage(page, pageNo);
  await page.getByRole('button', { name: /^Result \d+ of 50/ }).click();
  await expect(page.getByRole('searchbox')).toHaveValue('canopy');
  await expect.poll(cardAtCentre).toBe(chosen);

  await button(page, 'Back').click();
  await button(page, 'Close result').click();
  await expect(page.getByTestId('reader-pinned')).toBeHidden();
});

test('an over-long query is refused', async ({ page }) => {
  await search(page, 'speed '.repeat(40));
  await expect(shown(page, 'Search for 200 characters or fewer.')).toBeVisible();
});
