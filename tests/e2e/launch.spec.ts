import { expect, test } from './fixtures';
import { acceptNotice, button, expectPage, openSample, shown } from './steps';

for (const path of ['/settings', '/upgrade', '/manual/any/search', '/nowhere', '/_sitemap']) {
  test(`${path} does not get past the safety notice`, async ({ page }) => {
    await page.goto(path);
    await expect(page.getByRole('button')).toHaveText(['I understand']);
  });
}

test('Settings shows the notice again, and keeps its changes', async ({ page }) => {
  await acceptNotice(page);
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: 'Safety notice' }).click();
  await expect(page.getByRole('dialog')).toContainText('The pilot in command is responsible');
  await button(page, 'I understand').click();
  await button(page, 'Faster').click();
  await page.getByRole('button', { name: 'Default translation language' }).click();
  await page.getByRole('radio', { name: 'Polish' }).click();
  await page.reload();
  await expect(shown(page, '1.25×')).toBeVisible();
  await expect(shown(page, 'Polish')).toBeVisible();
});

test('a second tab says so, and works once the first has closed', async ({ page, context }) => {
  await openSample(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(shown(second, 'Already open in another tab')).toBeVisible();
  await page.close();
  await button(second, 'Try again').click();
  await expectPage(second, 1);
});

test('a link to a manual that is gone leads to the Library', async ({ page }) => {
  await acceptNotice(page);
  await page.goto('/manual/gone/search');
  await expect(shown(page, 'No manuals yet')).toBeVisible();
});
