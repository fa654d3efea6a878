// What a pilot does, by the names that a screen reader would speak.
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { buildSampleManual } from '@/scripts/sample';

export const SAMPLE_TITLE = 'Tern T2 Flight Manual';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Text on the screen in front: those beneath it stay in the document. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export async function acceptNotice(page) {
  await page.goto('/');
  await button(page, 'I understand').click();
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
}

export async function pickFile(page, name, bytes) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import').click();
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) });
}

/** The page is drawn, and the indicator agrees. */
export async function expectPage(page, pageNo) {
  await expect(page.getByRole('img', { name: `Page ${pageNo}`, exact: true })).toBeVisible();
  await expect(shown(page, new RegExp(`^p\\. ${pageNo} / `))).toBeVisible();
}

/** From a fresh install to page 1 of the sample manual. */
export async function openSample(page) {
  await acceptNotice(page);
  await pickFile(page, `${SAMPLE_TITLE}.pdf`, await buildSampleManual());
  await expectPage(page, 1);
}

export async function goToPage(page, typed) {
  await page.getByRole('button', { name: 'Go to page' }).click();
  await page.getByRole('textbox', { name: 'Page number' }).fill(String(typed));
  await button(page, 'Go').click();
}

export async function search(page, query) {
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill(query);
}

export async function deleteManual(page, title = SAMPLE_TITLE) {
  await button(page, `Actions for ${title}`).click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog', { name: 'Delete this manual?' }), 'Delete').click();
}

/** From the Library and back, in bytes as Settings rounds them. */
export async function storageUsed(page) {
  await button(page, 'Settings').click();
  const [amount, unit] = (await page.getByTestId('settings-storage').innerText()).split(' ');
  await button(page, 'Back').click();
  return Number(amount) * 1000 ** ['B', 'kB', 'MB'].indexOf(unit);
}

/** No WCAG 2.1 A or AA violation, and no control smaller than 48 points. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  const controls = page.locator('button, [role=button], [role=radio], input:not([type=file])');
  const small = await controls
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 48)
        .map((element) => `small target: ${element.ariaLabel ?? element.textContent}`)
    );
  expect([...faults, ...small]).toEqual([]);
}
