import { buildSampleManual } from '@/scripts/sample';

import { expect, test } from './fixtures';
import { button, expectAccessible, expectPage, pickFile, SAMPLE_TITLE, search } from './steps';

const SETTINGS = [
  { colorScheme: 'light', viewport: { width: 320, height: 568 } },
  { colorScheme: 'dark', viewport: { width: 844, height: 390 } },
];

for (const { colorScheme, viewport } of SETTINGS) {
  test.describe(`${colorScheme}, ${viewport.width} wide`, () => {
    test.use({ colorScheme, viewport });

    test('every screen of the core job is accessible', async ({ page }) => {
      const check = async (landmark) => {
        await expect(landmark).toBeVisible();
        await expectAccessible(page);
      };
      const pressAndCheck = async (name, landmark) => {
        await page.getByRole('button', { name }).first().click();
        await check(landmark);
      };
      const sheet = page.getByRole('dialog');

      await page.goto('/');
      await check(button(page, 'I understand'));
      await pressAndCheck('I understand', button(page, 'Import'));
      await pickFile(page, `${SAMPLE_TITLE}.pdf`, await buildSampleManual());
      await expectPage(page, 1);
      await expect(page.getByText('Manual imported')).toBeHidden();
      await expectAccessible(page);
      await pressAndCheck('Search', button(page, 'VNE'));
      await button(page, 'Back').click();
      await search(page, 'max flap speed');
      await check(page.getByTestId('search-best').first());
      await pressAndCheck(/^p\. 8/, page.getByTestId('reader-pinned'));
      await pressAndCheck('Page text', sheet);
      await button(page, 'Close').click();
      await pressAndCheck('Go to page', sheet);
      await pressAndCheck(/^Go$/, sheet.getByRole('alert'));
      await button(page, 'Close').click();
      await pressAndCheck('Sections', button(page, 'Add section here'));
      await button(page, 'Back').click();
      await pressAndCheck('Back', page.getByTestId('library-row'));
      await pressAndCheck('Actions for', sheet);
      await pressAndCheck('Delete', button(page, 'Cancel'));
      await button(page, 'Cancel').click();
      await pressAndCheck('Settings', page.getByTestId('settings-storage'));
      await pressAndCheck('Default translation language', sheet);
      await button(page, 'Close').click();
      await pressAndCheck('Safety notice', sheet);
    });
  });
}
